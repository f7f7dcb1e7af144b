import { useTranslation } from 'react-i18next';
import { useSettingsStore } from '../../stores/settingsStore';
import SwitchRow from '../common/SwitchRow';

/** The switch for the boolean field `name` of the settings store. */
export default function SettingSwitch({ name, icon }) {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettingsStore();
  return (
    <SwitchRow
      icon={icon}
      label={t(`settings.${name}`)}
      description={t(`settings.${name}Description`)}
      value={settings[name]}
      onChange={(value) => updateSettings({ [name]: value })}
    />
  );
}
