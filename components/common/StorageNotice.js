import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useStorageStatusStore } from '../../stores/storageStatusStore';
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
        style={styles.notice}
      />
    );
  }
  if (unreadableCount === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('common.storage.unreadable', { count: unreadableCount })}
      action={{ label: t('common.ok'), onPress: acknowledgeUnreadableRecords }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md }
});
