import { useTranslation } from 'react-i18next';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import LicenseList from '../components/settings/LicenseList';

export default function LicensesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.licenses.title')} />}>
      <LicenseList />
    </Screen>
  );
}
