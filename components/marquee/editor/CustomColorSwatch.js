import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/theme';
import ColorPickerSheet from '../../common/ColorPickerSheet';
import ColorSwatch from '../../common/ColorSwatch';
import Icon from '../../common/Icon';

/** The last swatch of a group. It opens the colour picker, and shows `color` while selected. */
export default function CustomColorSwatch({ label, color, isSelected, onChange }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <View style={styles.container}>
      <ColorSwatch
        label={label}
        color={isSelected ? color : COLORS.raised}
        isSelected={isSelected}
        onSelect={() => setIsPickerVisible(true)}
      />
      {!isSelected && (
        <View style={styles.icon}>
          <Icon name="eyedropper-variant" size={20} />
        </View>
      )}
      <ColorPickerSheet
        isVisible={isPickerVisible}
        title={label}
        color={color}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute', pointerEvents: 'none' }
});
