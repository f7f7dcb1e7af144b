import { useTranslation } from 'react-i18next';
import { isValidCountdownDuration } from '../../libs/time/countdown';
import { EMPTY_ENTRY, parseEntry } from '../../libs/time/keypadEntry';
import { useTimerStore } from '../../stores/timerStore';
import useCountdownStatus from './useCountdownStatus';

/** Returns the `{ primary, secondary }` Button props for the countdown's status. */
export default function useCountdownActions() {
  const { t } = useTranslation();
  const store = useTimerStore();
  const status = useCountdownStatus();
  const entryMs = parseEntry(store.keypadEntry);
  const reset = { label: t('common.reset'), onPress: store.resetCountdown };

  const actionsByStatus = {
    idle: {
      primary: {
        label: t('clock.start'),
        disabled: !isValidCountdownDuration(entryMs),
        onPress: () => store.startCountdown(entryMs)
      },
      secondary: {
        label: t('clock.countdown.clear'),
        disabled: entryMs === 0,
        onPress: () => store.setKeypadEntry(EMPTY_ENTRY)
      }
    },
    running: {
      primary: { label: t('clock.countdown.pause'), onPress: store.pauseCountdown },
      secondary: reset
    },
    paused: {
      primary: { label: t('clock.countdown.resume'), onPress: store.resumeCountdown },
      secondary: reset
    },
    finished: {
      primary: { label: t('common.done'), onPress: store.resetCountdown },
      secondary: {
        label: t('clock.countdown.repeat'),
        onPress: () => store.startCountdown(store.timer.countdownTotalMs)
      }
    }
  };
  return actionsByStatus[status];
}
