import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EFFECTS } from '../../constants/effects';
import { SPACING } from '../../constants/theme';
import ColorSlider from './ColorSlider';
import FrequencySlider from './FrequencySlider';
import SensitivitySlider from './SensitivitySlider';

const SLIDERS = {
  color: ColorSlider,
  frequencyHz: FrequencySlider,
  sensitivity: SensitivitySlider
};

/** The sliders of `preset`. One that does not apply is disabled, or left out if `isRunning`. */
export default function PresetSliders({
  preset,
  isRunning = false,
  isHorizontal = false,
  onChange
}) {
  const { t } = useTranslation();
  const { effect } = preset;
  const { settings } = EFFECTS[effect];
  const visibleSettings = isRunning ? settings : Object.keys(SLIDERS);

  function getDisabledReason(setting) {
    return settings.includes(setting)
      ? null
      : t(`effects.disabled.${setting}`, { context: effect });
  }

  return (
    <View style={isHorizontal ? styles.row : styles.column}>
      {visibleSettings.map((setting) => {
        const SettingSlider = SLIDERS[setting];
        return (
          <View key={`${effect} ${setting}`} style={isHorizontal && styles.rowCell}>
            <SettingSlider
              preset={preset}
              isRunning={isRunning}
              disabledReason={getDisabledReason(setting)}
              onChange={onChange}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xl },
  rowCell: { flex: 1 }
});
