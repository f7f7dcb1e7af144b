import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES } from '../../constants/theme';
import { getContrastingColor } from '../../libs/color/colors';
import Icon from './Icon';
import RadioPressable from './RadioPressable';

export default function ColorSwatch({ color, isSelected, ...radioProps }) {
  return (
    <RadioPressable
      isSelected={isSelected}
      style={[styles.ring, isSelected && styles.selectedRing]}
      {...radioProps}
    >
      <View style={[styles.fill, { backgroundColor: color }]}>
        {isSelected && <Icon name="check" size={20} color={getContrastingColor(color)} />}
      </View>
    </RadioPressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    width: SIZES.touchTarget + 4,
    height: SIZES.touchTarget + 4,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.round
  },
  selectedRing: { borderColor: COLORS.text },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.round
  }
});
