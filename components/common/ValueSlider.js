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
  const spokenValue = valueText ?? String(value);
  const filledColor = disabled ? COLORS.selected : COLORS.accent;
  // The native slider reads only the accessibility props; unlike View, it does not convert aria-*.
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: spokenValue }}
      aria-disabled={disabled}
      aria-valuenow={Math.round(value)}
      aria-valuetext={spokenValue}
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
