import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

const VARIANTS = {
  primary: { backgroundColor: COLORS.accent, color: COLORS.textOnAccent },
  secondary: { backgroundColor: COLORS.raised, color: COLORS.text }
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  onPress,
  style
}) {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        variant="header"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.buttonHeight,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button
  },
  label: { flexShrink: 1, fontSize: 16 }
});
