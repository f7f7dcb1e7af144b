import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import commonStyles from './commonStyles';

/** The row of buttons at the bottom of a screen. `weights` gives their relative widths. */
export default function ActionBar({ weights = [], hasDivider = true, children }) {
  return (
    <View style={hasDivider && commonStyles.divider}>
      <View style={styles.row}>
        {Children.toArray(children).map((button, index) => (
          <View key={button.key} style={{ flex: weights[index] ?? 1 }}>
            {button}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md
  }
});
