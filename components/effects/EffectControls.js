import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EFFECTS } from '../../constants/effects';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import AppText from '../common/AppText';
import Card from '../common/Card';
import PillButton from '../common/PillButton';
import PresetSliders from './PresetSliders';

/** The control panel over a full-screen effect. `runningEffect` comes from useRunningEffect. */
export default function EffectControls({ runningEffect }) {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const { preset, savedFrequencyHz, isPaused, setIsPaused, changePreset } = runningEffect;
  const { isStatic, settings } = EFFECTS[preset.effect];
  const isHorizontal = isWide && settings.length > 1;

  const speedUpButton = savedFrequencyHz > preset.frequencyHz && (
    <PillButton
      icon="fast-forward"
      label={t('effects.frequency.speedUp', { frequencyHz: savedFrequencyHz })}
      onPress={() => changePreset({ frequencyHz: savedFrequencyHz })}
    />
  );

  return (
    <Card style={[styles.panel, isHorizontal && styles.widePanel]}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="header">
            {t(`effects.names.${preset.effect}`)}
          </AppText>
          {(isPaused || runningEffect.isFlashing) && (
            <AppText variant="caption" color={COLORS.secondaryText}>
              {t(isPaused ? 'effects.paused' : 'effects.tapToPause')}
            </AppText>
          )}
        </View>
        {isWide && speedUpButton}
        {!isStatic && (
          <PillButton
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'effects.resume' : 'effects.pause')}
            onPress={() => setIsPaused(!isPaused)}
          />
        )}
      </View>
      {!isWide && speedUpButton}
      <PresetSliders
        preset={preset}
        isRunning
        isHorizontal={isHorizontal}
        onChange={changePreset}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.md,
    width: '100%',
    maxWidth: SIZES.sheetMaxWidth,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs
  },
  widePanel: { maxWidth: SIZES.contentMaxWidth },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 }
});
