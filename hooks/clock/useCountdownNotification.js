import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showMessage } from 'react-native-flash-message';
import { roundUpToSecond } from '../../libs/time/durations';
import { useTimerStore } from '../../stores/timerStore';
import useIsAppActive from '../useIsAppActive';
import useServices from '../useServices';
import useCountdownStatus from './useCountdownStatus';
import useNotificationPermission from './useNotificationPermission';

/** Keeps one local notification scheduled for the end of a running countdown, and none otherwise. */
export default function useCountdownNotification() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const endsAt = useTimerStore((state) => state.timer.countdownEndsAt);
  const status = useCountdownStatus();
  const isAllowed = useNotificationPermission(status === 'running');
  const isAppActive = useIsAppActive();

  // Also runs when `isAppActive` changes: an Android alarm is exact only if it was scheduled after
  // the user allowed exact alarms in the system settings.
  useEffect(() => {
    if (endsAt === null || !isAllowed || Date.parse(endsAt) <= Date.now()) return;
    notifications
      .scheduleNotification({
        title: t('clock.countdown.finished'),
        body: t('clock.notification.body'),
        // iOS truncates to whole seconds, which would alert early.
        timeMs: roundUpToSecond(Date.parse(endsAt))
      })
      .catch(() => showMessage({ message: t('clock.notification.failed'), type: 'danger' }));
  }, [endsAt, isAllowed, isAppActive, notifications, t]);

  // A countdown that finishes in the foreground keeps its notification, which plays the sound.
  const isObsolete = status === 'finished' ? !isAppActive : status !== 'running';

  useEffect(() => {
    if (isObsolete) notifications.cancelNotification();
  }, [isObsolete, notifications]);
}
