import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme';
import { applyOpacity } from '../../../libs/color/colors';
import AppText from '../../common/AppText';
import Icon from '../../common/Icon';

const UNLOCK_DELAY_MS = 800;

/** Calls `onUnlock` after a long press, or when a screen reader activates it. */
export default function UnlockButton({ onUnlock }) {
  const { t } = useTranslation();
  const [isPressed, setIsPressed] = useState(false);
  const label = t('marquee.display.holdToUnlock');
  const progressStyle = {
    transform: [{ scaleX: isPressed ? 1 : 0 }],
    transitionProperty: 'transform',
    transitionDuration: isPressed ? UNLOCK_DELAY_MS : 0,
    transitionTimingFunction: 'linear'
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      delayLongPress={UNLOCK_DELAY_MS}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onLongPress={onUnlock}
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={onUnlock}
      onAccessibilityTap={onUnlock}
      style={styles.button}
    >
      <Animated.View style={[styles.progress, progressStyle]} />
      <Icon name="lock" size={20} />
      <AppText variant="bodyStrong" selectable={false}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
    minHeight: SIZES.buttonHeight,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.round,
    backgroundColor: COLORS.raised
  },
  progress: {
    position: 'absolute',
    inset: 0,
    transformOrigin: 'left',
    backgroundColor: applyOpacity(COLORS.accent, 0.5)
  }
});
