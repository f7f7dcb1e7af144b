import { useTranslation } from 'react-i18next';
import RowGroup from '../components/common/RowGroup';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import Section from '../components/common/Section';
import SwitchRow from '../components/common/SwitchRow';
import TabHeader from '../components/common/TabHeader';
import { useSettingsStore } from '../stores/settingsStore';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettingsStore();

  return (
    <Screen header={<TabHeader title={t('settings.title')} />}>
      <ScrollBody>
        <Section label={t('settings.display')}>
          <RowGroup>
            <SwitchRow
              icon="white-balance-sunny"
              label={t('settings.keepAwake')}
              description={t('settings.keepAwakeDescription')}
              value={settings.keepAwake}
              onChange={(keepAwake) => updateSettings({ keepAwake })}
            />
            <SwitchRow
              icon="vibrate"
              label={t('settings.shakeSwitch')}
              description={t('settings.shakeSwitchDescription')}
              value={settings.shakeSwitch}
              onChange={(shakeSwitch) => updateSettings({ shakeSwitch })}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
