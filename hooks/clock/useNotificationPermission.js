import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimerStore } from '../../stores/timerStore';
import useIsAppActive from '../useIsAppActive';
import useServices from '../useServices';

/**
 * Requests permission when `isNeeded` becomes true, and reads it again on each return to the
 * foreground. Returns whether notifications are allowed, or null before the first answer.
 */
export default function useNotificationPermission(isNeeded) {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const isAllowed = useTimerStore((state) => state.isNotificationAllowed);
  const setAllowed = useTimerStore((state) => state.setNotificationAllowed);
  const shouldRefresh = useIsAppActive() && isAllowed !== null;

  useEffect(() => {
    if (!isNeeded) return;
    notifications
      .requestPermission({ channelName: t('clock.segments.countdown') })
      .then(setAllowed);
  }, [isNeeded, notifications, setAllowed, t]);

  useEffect(() => {
    if (shouldRefresh) notifications.hasPermission().then(setAllowed);
  }, [notifications, setAllowed, shouldRefresh]);

  return isAllowed;
}
