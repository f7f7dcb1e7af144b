import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../../constants/theme';

/** The system slider. Without `hasTrack` it draws only its thumb, over the caller's own track. */
export default function ValueSlider({
  label,
  value,
  valueText,
  minimum,
  maximum,
  disabled = false,
  hasTrack = true,
  onChange,
  style
}) {
  const filledColor = disabled ? COLORS.selected : COLORS.accent;
  return (
    <Slider
      aria-label={label}
      aria-disabled={disabled}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText ?? String(value)}
      value={value}
      minimumValue={minimum}
      maximumValue={maximum}
      step={1}
      disabled={disabled}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={hasTrack ? filledColor : 'transparent'}
      maximumTrackTintColor={hasTrack ? COLORS.border : 'transparent'}
      thumbTintColor={disabled ? COLORS.selected : COLORS.white}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZES.touchTarget }
});
