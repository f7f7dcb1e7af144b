import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import ScalePressable from '../../common/ScalePressable';

export default function SwipeAction({ label, icon, isDestructive, onPress }) {
  const color = isDestructive ? COLORS.textOnAccent : COLORS.text;
  return (
    <ScalePressable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, isDestructive && styles.destructiveAction]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="captionStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginLeft: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: COLORS.raised
  },
  destructiveAction: { backgroundColor: COLORS.danger }
});
