import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ScalePressable from '../common/ScalePressable';

export default function ToolButton({ icon, label, ...pressableProps }) {
  return (
    <ScalePressable aria-label={label} style={styles.button} {...pressableProps}>
      <Icon name={icon} />
      <AppText
        variant="caption"
        color={COLORS.secondaryText}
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
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.buttonHeight,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.surface
  },
  label: { fontSize: 12, lineHeight: 16 }
});
