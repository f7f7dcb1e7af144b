import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import AppText from '../../common/AppText';
import IconButton from '../../common/IconButton';
import SpeedSlider from '../SpeedSlider';

export default function PlaybackBar({ sign, isPaused, onTogglePause, onSpeedChange, onLock }) {
  const { t } = useTranslation();
  const hasSpeed = !sign.holdStill;
  return (
    <View style={[styles.bar, hasSpeed && styles.wideBar]}>
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'marquee.display.resume' : 'marquee.display.pause')}
        onPress={onTogglePause}
      />
      {hasSpeed && (
        <>
          <AppText aria-hidden variant="caption" color={COLORS.secondaryText}>
            {t('marquee.speed')}
          </AppText>
          <SpeedSlider value={sign.speed} onChange={onSpeedChange} style={styles.slider} />
          <AppText aria-hidden variant="bodyStrong" style={styles.speedValue}>
            {sign.speed}
          </AppText>
        </>
      )}
      <IconButton icon="lock-open-outline" label={t('marquee.display.lock')} onPress={onLock} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.round,
    backgroundColor: COLORS.raised
  },
  wideBar: { width: '100%', maxWidth: 400 },
  slider: { flex: 1, marginLeft: SPACING.sm },
  speedValue: { minWidth: 28, textAlign: 'center', fontVariant: ['tabular-nums'] }
});
