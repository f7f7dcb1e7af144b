import { StyleSheet } from 'react-native';
import useWindowLayout from '../../hooks/useWindowLayout';
import { formatTimeOfDay } from '../../libs/time/timeOfDay';
import { useSettingsStore } from '../../stores/settingsStore';
import AppText from '../common/AppText';
import OptionTile from '../common/OptionTile';

const EXAMPLE_TIME_MS = new Date(0).setHours(21, 30);

/** One clock format, shown on an example time. It edits the same value as Settings. */
export default function ClockFormatTile({ label, is24Hour }) {
  const { isTablet } = useWindowLayout();
  const { settings, updateSettings } = useSettingsStore();
  return (
    <OptionTile
      label={label}
      isSelected={settings.clock24h === is24Hour}
      onSelect={() => updateSettings({ clock24h: is24Hour })}
      style={isTablet ? styles.tabletTile : styles.phoneTile}
    >
      <AppText variant={isTablet ? 'title' : 'heading'}>
        {formatTimeOfDay(EXAMPLE_TIME_MS, is24Hour)}
      </AppText>
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  phoneTile: { minHeight: 84 },
  tabletTile: { minHeight: 200 }
});
