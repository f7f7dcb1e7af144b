import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { applyOpacity } from '../../libs/color/colors';
import AppText from './AppText';
import Icon from './Icon';
import TextButton from './TextButton';

const TONES = {
  info: { icon: 'information-outline', color: COLORS.secondaryText },
  success: { icon: 'check-circle-outline', color: COLORS.success },
  warning: { icon: 'alert-outline', color: COLORS.warning },
  danger: { icon: 'alert-circle-outline', color: COLORS.danger }
};

/** An inline message. `action` is an optional `{ label, onPress }`. */
export default function Notice({ tone = 'info', message, action, style }) {
  const { icon, color } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: applyOpacity(color, 0.12) }, style]}>
      <View style={styles.content}>
        <Icon name={icon} color={color} size={20} />
        <AppText role="alert" variant="caption" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <TextButton textVariant="captionStrong" color={color} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile
  },
  // The action wraps below content that would otherwise be narrower than its flexBasis.
  content: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md
  },
  message: { flex: 1 }
});
