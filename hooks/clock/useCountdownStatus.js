import { getCountdownStatus } from '../../libs/time/countdown';
import { useTimerStore } from '../../stores/timerStore';

/** Returns 'idle', 'running', 'paused' or 'finished'. */
export default function useCountdownStatus() {
  return useTimerStore((state) => getCountdownStatus(state.timer));
}
