import { useTranslation } from 'react-i18next';
import { FREQUENCY_STEPS_HZ, SAFE_FREQUENCY_HZ } from '../../constants/effects';
import { useEffectsStore } from '../../stores/effectsStore';
import ValueSlider from '../common/ValueSlider';
import SliderSection from './SliderSection';

const SAFE_STEPS_HZ = FREQUENCY_STEPS_HZ.filter((stepHz) => stepHz <= SAFE_FREQUENCY_HZ);

export default function FrequencySlider({ preset, isRunning, disabledReason, onChange }) {
  const { t } = useTranslation();
  const hasAcceptedWarning = useEffectsStore((state) => state.hasAcceptedWarning);
  const { effect, frequencyHz } = preset;
  // An effect that started without the warning must not be turned into a strobe.
  const stepsHz = isRunning && !hasAcceptedWarning ? SAFE_STEPS_HZ : FREQUENCY_STEPS_HZ;

  const label = t('effects.frequency.label');
  const rate = t(`effects.frequency.${effect === 'beatFlash' ? 'limit' : 'value'}`, {
    frequencyHz
  });
  const valueText =
    !isRunning && frequencyHz > SAFE_FREQUENCY_HZ
      ? t('effects.frequency.startsSlower', { rate, frequencyHz: SAFE_FREQUENCY_HZ })
      : rate;

  return (
    <SliderSection label={label} valueText={valueText} disabledReason={disabledReason}>
      <ValueSlider
        label={label}
        value={stepsHz.findIndex((stepHz) => stepHz >= frequencyHz)}
        valueText={disabledReason ?? valueText}
        minimum={0}
        maximum={stepsHz.length - 1}
        disabled={Boolean(disabledReason)}
        onChange={(index) => onChange({ frequencyHz: stepsHz[index] })}
      />
    </SliderSection>
  );
}
