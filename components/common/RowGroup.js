import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme';
import commonStyles from './commonStyles';

/** A card of rows with a divider between each pair. */
export default function RowGroup({ children }) {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && commonStyles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: COLORS.surface }
});
