import { useTranslation } from 'react-i18next';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import LegalDocument from '../components/settings/LegalDocument';

export default function TermsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.terms.title')} />}>
      <LegalDocument name="terms" />
    </Screen>
  );
}
