import { STOPWATCH_TICK_MS } from '../../constants/clock';
import { getElapsedMs, getStopwatchStatus } from '../../libs/time/stopwatch';
import { useTimerStore } from '../../stores/timerStore';
import useCurrentTime from '../useCurrentTime';

/** Returns the stopwatch's reading in milliseconds, and re-renders the caller on each tick. */
export default function useElapsedTime() {
  const timer = useTimerStore((state) => state.timer);
  const nowMs = useCurrentTime({
    intervalMs: STOPWATCH_TICK_MS,
    isTicking: getStopwatchStatus(timer) === 'running'
  });
  return getElapsedMs(timer, nowMs);
}
