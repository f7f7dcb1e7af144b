import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { SPACING } from '../../constants/theme';
import useSafeAreaPadding from '../../hooks/useSafeAreaPadding';
import IconButton from './IconButton';

const HIDE_DELAY_MS = 4000;

/**
 * The overlay of a FullScreenShell: an exit button, and `children` along the bottom. It shows at
 * first, toggles on a tap, and fades when left alone. `isPinned` keeps it showing. `onTap` is
 * called on each tap outside the controls.
 */
export default function FullScreenControls({
  isPinned = false,
  hasExitButton = true,
  onTap,
  children
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const safeAreaPadding = useSafeAreaPadding();
  const [isVisible, setIsVisible] = useState(true);
  const [isTouched, setIsTouched] = useState(false);
  if (isPinned && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (!isVisible || isPinned || isTouched) return undefined;
    const timer = setTimeout(() => setIsVisible(false), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isPinned, isTouched]);

  function handleTap() {
    setIsVisible(!isVisible);
    onTap?.();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(`common.fullScreen.${isVisible ? 'hideControls' : 'showControls'}`)}
        onPress={handleTap}
        style={StyleSheet.absoluteFill}
      />
      {isVisible && (
        <Animated.View
          exiting={FadeOut}
          pointerEvents="box-none"
          style={[styles.overlay, safeAreaPadding]}
        >
          <View
            onTouchStart={() => setIsTouched(true)}
            onTouchEnd={() => setIsTouched(false)}
            onTouchCancel={() => setIsTouched(false)}
            style={styles.controls}
          >
            {hasExitButton && (
              <IconButton
                icon="close"
                label={t('common.fullScreen.exit')}
                isFilled
                onPress={() => navigation.goBack()}
              />
            )}
            <View style={styles.bottom}>{children}</View>
          </View>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0 },
  controls: { flex: 1, padding: SPACING.lg, pointerEvents: 'box-none' },
  bottom: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' }
});
