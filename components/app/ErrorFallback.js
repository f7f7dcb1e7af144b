import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';

export default function ErrorFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.error.title')}
      message={t('common.error.message')}
    >
      <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
    </EmptyState>
  );
}
