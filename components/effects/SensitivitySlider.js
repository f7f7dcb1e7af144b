import { useTranslation } from 'react-i18next';
import { MAX_SENSITIVITY } from '../../constants/effects';
import ValueSlider from '../common/ValueSlider';
import SliderSection from './SliderSection';

export default function SensitivitySlider({ preset, disabledReason, onChange }) {
  const { t } = useTranslation();
  const label = t('effects.sensitivity');

  return (
    <SliderSection
      label={label}
      valueText={String(preset.sensitivity)}
      disabledReason={disabledReason}
    >
      <ValueSlider
        label={label}
        value={preset.sensitivity}
        valueText={disabledReason}
        minimum={0}
        maximum={MAX_SENSITIVITY}
        disabled={Boolean(disabledReason)}
        onChange={(sensitivity) => onChange({ sensitivity })}
      />
    </SliderSection>
  );
}
