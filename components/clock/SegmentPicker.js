import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CLOCK_SEGMENTS } from '../../constants/clock';
import { COLORS, FONTS, RADII, SIZES } from '../../constants/theme';
import useServices from '../../hooks/useServices';
import { useTimerStore } from '../../stores/timerStore';

// The font file is already semi-bold; the control's default bold weight would replace it on Android.
const LABEL_FONT = { fontFamily: FONTS.semiBold, fontSize: 14, fontWeight: 'normal' };

export default function SegmentPicker({ style }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const selectedSegment = useTimerStore((state) => state.preferences.segment);
  const selectSegment = useTimerStore((state) => state.selectSegment);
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
      fontStyle={{ ...LABEL_FONT, color: COLORS.secondaryText }}
      activeFontStyle={{ ...LABEL_FONT, color: COLORS.text }}
      sliderStyle={styles.slider}
      style={[styles.control, style]}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: SIZES.touchTarget, borderRadius: RADII.tile },
  slider: { borderRadius: RADII.tile - 2 }
});
