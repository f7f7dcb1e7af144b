import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { CLOCK_SEGMENTS } from '../../constants/clock';
import { COLORS, FONTS, RADII, SIZES } from '../../constants/theme';
import useServices from '../../hooks/useServices';
import { useTimerStore } from '../../stores/timerStore';

const LABEL_FONT_SIZE = 14;
/** The largest text scale at which the labels fit a 320-point window. */
const MAX_LABEL_SCALE = 1.15;

// The Android control applies the system text scale with no limit; the iOS control ignores it.
function createLabelFont(fontScale) {
  const excessScale = Platform.OS === 'android' ? Math.max(1, fontScale / MAX_LABEL_SCALE) : 1;
  // The font file is already semi-bold, and the control's default weight would replace it.
  return {
    fontFamily: FONTS.semiBold,
    fontSize: LABEL_FONT_SIZE / excessScale,
    fontWeight: 'normal'
  };
}

export default function SegmentPicker({ style }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const selectedSegment = useTimerStore((state) => state.preferences.segment);
  const selectSegment = useTimerStore((state) => state.selectSegment);
  const labelFont = createLabelFont(useWindowDimensions().fontScale);
  const labels = CLOCK_SEGMENTS.map((segment) => t(`clock.segments.${segment}`));

  function handleChange({ nativeEvent }) {
    haptics.playSelection();
    selectSegment(CLOCK_SEGMENTS[nativeEvent.selectedSegmentIndex]);
  }

  return (
    <SegmentedControl
      values={labels}
      // On Android the control speaks each segment's test ID as its label.
      testIDS={labels}
      selectedIndex={CLOCK_SEGMENTS.indexOf(selectedSegment)}
      onChange={handleChange}
      appearance="dark"
      backgroundColor={COLORS.surface}
      tintColor={COLORS.selected}
      fontStyle={{ ...labelFont, color: COLORS.secondaryText }}
      activeFontStyle={{ ...labelFont, color: COLORS.text }}
      sliderStyle={styles.slider}
      style={[styles.control, style]}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: SIZES.touchTarget, borderRadius: RADII.tile },
  slider: { borderRadius: RADII.tile - 2 }
});
