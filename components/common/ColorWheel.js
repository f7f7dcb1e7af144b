import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ColorPicker, { BrightnessSlider, Panel3 } from 'reanimated-color-picker';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { parseColor } from '../../libs/color/colors';

const WHEEL_SIZE = 168;
const THUMB_SIZE = 32;
const BLACK = '#000000';

export default function ColorWheel({ color, onChange }) {
  const { t } = useTranslation();
  // At zero brightness every point of the wheel is black, so the picker is never set to black.
  const [pickerColor, setPickerColor] = useState(color === BLACK ? COLORS.white : color);
  if (color !== BLACK && color !== pickerColor) setPickerColor(color);

  return (
    <ColorPicker
      value={pickerColor}
      boundedThumb
      sliderThickness={THUMB_SIZE}
      thumbSize={THUMB_SIZE}
      thumbShape="circle"
      onCompleteJS={({ hex }) => onChange(parseColor(hex))}
      style={styles.picker}
    >
      <Panel3 accessibilityLabel={t('common.colorPicker.wheel')} style={styles.wheel} />
      <BrightnessSlider
        accessibilityLabel={t('common.colorPicker.brightness')}
        style={styles.brightness}
      />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.lg },
  wheel: { alignSelf: 'center', width: WHEEL_SIZE, height: WHEEL_SIZE },
  brightness: { borderRadius: RADII.card }
});
