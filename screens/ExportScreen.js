import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import ExportFlow from '../components/export/ExportFlow';
import { useSignStore } from '../stores/signStore';

export default function ExportScreen({ route }) {
  const { t } = useTranslation();
  const sign = useSignStore((state) => state.signs.find(({ id }) => id === route.params.signId));

  return (
    <Screen header={<ScreenHeader isModal title={t('export.title')} />}>
      {sign ? (
        <ExportFlow sign={sign} />
      ) : (
        <EmptyState
          icon="file-question-outline"
          title={t('export.missingSign.title')}
          message={t('export.missingSign.message')}
        />
      )}
    </Screen>
  );
}
