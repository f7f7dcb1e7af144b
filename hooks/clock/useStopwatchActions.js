import { useTranslation } from 'react-i18next';
import { getStopwatchStatus } from '../../libs/time/stopwatch';
import { useTimerStore } from '../../stores/timerStore';

/** Returns the `{ primary, secondary }` Button props for the stopwatch's status. */
export default function useStopwatchActions() {
  const { t } = useTranslation();
  const store = useTimerStore();
  const status = getStopwatchStatus(store.timer);

  if (status === 'running') {
    return {
      primary: { label: t('clock.stopwatch.stop'), onPress: store.stopStopwatch },
      secondary: { label: t('clock.stopwatch.lap'), onPress: store.recordLap }
    };
  }
  return {
    primary: { label: t('clock.start'), onPress: store.startStopwatch },
    secondary: {
      label: t('common.reset'),
      disabled: status === 'idle',
      onPress: store.resetStopwatch
    }
  };
}
