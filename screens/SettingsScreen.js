import { useTranslation } from 'react-i18next';
import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';
import SettingsList from '../components/settings/SettingsList';
import TabletSettings from '../components/settings/TabletSettings';
import useWindowLayout from '../hooks/useWindowLayout';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useWindowLayout();

  return (
    <Screen header={<TabHeader title={t('settings.title')} />}>
      {isTablet ? (
        <TabletSettings />
      ) : (
        <SettingsList columnCount={isLandscape ? 2 : 1} onOpenPage={navigation.navigate} />
      )}
    </Screen>
  );
}
