import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES } from '../../constants/theme';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

export default function IconButton({ icon, label, color, isFilled, style, ...pressableProps }) {
  return (
    <ScalePressable
      aria-label={label}
      style={[styles.button, isFilled && styles.filled, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={24} color={color} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round
  },
  filled: { backgroundColor: COLORS.raised }
});
