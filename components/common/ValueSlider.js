import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../../constants/theme';

export default function ValueSlider({
  label,
  value,
  valueText,
  minimum,
  maximum,
  step = 1,
  disabled = false,
  onChange,
  style
}) {
  return (
    <Slider
      aria-label={label}
      aria-disabled={disabled}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText ?? String(value)}
      value={value}
      minimumValue={minimum}
      maximumValue={maximum}
      step={step}
      disabled={disabled}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={disabled ? COLORS.selected : COLORS.accent}
      maximumTrackTintColor={COLORS.border}
      thumbTintColor={disabled ? COLORS.selected : COLORS.white}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZES.touchTarget }
});
