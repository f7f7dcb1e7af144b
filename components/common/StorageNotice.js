import { useTranslation } from 'react-i18next';
import { useStorageStatusStore } from '../../stores/storageStatusStore';
import commonStyles from './commonStyles';
import Notice from './Notice';

export default function StorageNotice() {
  const { t } = useTranslation();
  const { hasFailedWrite, unreadableCount, retryFailedWrites, acknowledgeUnreadableRecords } =
    useStorageStatusStore();

  if (hasFailedWrite) {
    return (
      <Notice
        tone="danger"
        message={t('common.storage.writeFailed')}
        action={{ label: t('common.tryAgain'), onPress: retryFailedWrites }}
        style={commonStyles.screenMargins}
      />
    );
  }
  if (unreadableCount === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('common.storage.unreadable', { count: unreadableCount })}
      action={{ label: t('common.ok'), onPress: acknowledgeUnreadableRecords }}
      style={commonStyles.screenMargins}
    />
  );
}
