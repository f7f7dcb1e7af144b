import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../../constants/routes';
import PillButton from '../../common/PillButton';
import TabHeader from '../../common/TabHeader';

export default function SignListHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabHeader title={t('marquee.title')}>
      <PillButton
        icon="view-grid-outline"
        label={t('marquee.templates.title')}
        onPress={() => navigation.navigate(ROUTES.templates)}
      />
    </TabHeader>
  );
}
