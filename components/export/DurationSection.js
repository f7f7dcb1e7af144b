import { useTranslation } from 'react-i18next';
import { MAX_DURATION_S, MIN_DURATION_S } from '../../constants/export';
import Notice from '../common/Notice';
import Section from '../common/Section';
import ValueSlider from '../common/ValueSlider';

/** Warns when `durationS` is shorter than the `loopDurationS` that the whole message takes. */
export default function DurationSection({ durationS, loopDurationS, onChange }) {
  const { t } = useTranslation();
  const label = t('export.options.duration');
  const valueText = t('export.seconds', { durationS });
  const warning =
    loopDurationS > MAX_DURATION_S
      ? { message: t('export.cutOff.overLimit', { loopDurationS }) }
      : {
          message: t('export.cutOff.message', { loopDurationS }),
          action: {
            label: t('export.cutOff.action', { loopDurationS }),
            onPress: () => onChange(loopDurationS)
          }
        };

  return (
    <Section label={label} detail={valueText}>
      <ValueSlider
        label={label}
        value={durationS}
        valueText={valueText}
        minimum={MIN_DURATION_S}
        maximum={MAX_DURATION_S}
        onChange={onChange}
      />
      {durationS < loopDurationS && <Notice tone="warning" {...warning} />}
    </Section>
  );
}
