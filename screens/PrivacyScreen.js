import { useTranslation } from 'react-i18next';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import LegalDocument from '../components/settings/LegalDocument';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.privacy.title')} />}>
      <LegalDocument name="privacy" />
    </Screen>
  );
}
