import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

export default function PillButton({ label, icon, style, ...pressableProps }) {
  return (
    <ScalePressable aria-label={label} style={[styles.pill, style]} {...pressableProps}>
      {icon && <Icon name={icon} size={18} />}
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
    backgroundColor: COLORS.raised
  },
  label: { fontSize: 14 }
});
