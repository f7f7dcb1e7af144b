import { STOPWATCH_TICK_MS } from '../../constants/clock';
import { ElapsedTimeContext } from '../../hooks/clock/useElapsedTime';
import useCurrentTime from '../../hooks/useCurrentTime';
import { getElapsedMs, getStopwatchStatus } from '../../libs/time/stopwatch';
import { useTimerStore } from '../../stores/timerStore';

/** Gives each useElapsedTime among `children` the same reading, in one React commit per tick. */
export default function StopwatchTicker({ children }) {
  const timer = useTimerStore((state) => state.timer);
  const nowMs = useCurrentTime({
    intervalMs: STOPWATCH_TICK_MS,
    isTicking: getStopwatchStatus(timer) === 'running'
  });
  return <ElapsedTimeContext value={getElapsedMs(timer, nowMs)}>{children}</ElapsedTimeContext>;
}
