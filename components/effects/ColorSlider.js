import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLOR_STOPS } from '../../constants/effects';
import { RADII, SIZES } from '../../constants/theme';
import { COLOR_STEPS, findColorStepIndex } from '../../libs/effects/colorScale';
import GradientBar from '../common/GradientBar';
import ValueSlider from '../common/ValueSlider';
import SliderSection from './SliderSection';

const STOP_COLORS = Object.values(COLOR_STOPS);
const TRACK_HEIGHT = 6;

/** The system slider, which screen readers can adjust, over a gradient that ends in white. */
export default function ColorSlider({ preset, disabledReason, onChange }) {
  const { t } = useTranslation();
  const isDisabled = Boolean(disabledReason);
  const label = t('effects.color.label');
  const stepIndex = findColorStepIndex(preset.color);
  const [first, second] = COLOR_STEPS[stepIndex].names.map((name) =>
    t([`common.colors.${name}`, `effects.color.${name}`])
  );
  const valueText = second ? t('effects.color.mix', { first, second }) : first;

  return (
    <SliderSection label={label} valueText={valueText} disabledReason={disabledReason}>
      <View aria-hidden style={[styles.track, isDisabled && styles.disabledTrack]}>
        <GradientBar colors={STOP_COLORS} width="100%" height={TRACK_HEIGHT} />
      </View>
      <ValueSlider
        label={label}
        value={stepIndex}
        valueText={disabledReason ?? valueText}
        minimum={0}
        maximum={COLOR_STEPS.length - 1}
        disabled={isDisabled}
        hasTrack={false}
        onChange={(index) => onChange({ color: COLOR_STEPS[index].color })}
      />
    </SliderSection>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: (SIZES.touchTarget - TRACK_HEIGHT) / 2,
    width: '100%',
    overflow: 'hidden',
    borderRadius: RADII.round
  },
  disabledTrack: { opacity: 0.2 }
});
