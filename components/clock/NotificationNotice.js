import { useTranslation } from 'react-i18next';
import useServices from '../../hooks/useServices';
import { useTimerStore } from '../../stores/timerStore';
import Notice from '../common/Notice';

/** Says why the countdown's notification will not arrive, or may be late, and opens the setting. */
export default function NotificationNotice() {
  const { t } = useTranslation();
  const { links, notifications } = useServices();
  const { isNotificationAllowed, preferences, markExactAlarmSettingsOpened } = useTimerStore();
  const mayBeLate =
    notifications.needsExactAlarmPermission && !preferences.hasOpenedExactAlarmSettings;

  async function openExactAlarmSettings() {
    await notifications.openExactAlarmSettings();
    markExactAlarmSettingsOpened();
  }

  if (isNotificationAllowed === null) return null;
  if (!isNotificationAllowed) {
    return (
      <Notice
        tone="warning"
        message={t('clock.notification.denied')}
        action={{ label: t('common.openSettings'), onPress: () => links.openSettings() }}
      />
    );
  }
  return (
    mayBeLate && (
      <Notice
        tone="warning"
        message={t('clock.notification.mayBeLate')}
        action={{ label: t('common.openSettings'), onPress: openExactAlarmSettings }}
      />
    )
  );
}
