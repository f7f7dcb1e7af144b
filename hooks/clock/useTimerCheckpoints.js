import { useEffect } from 'react';
import { getRemainingMs } from '../../libs/time/countdown';
import { useTimerStore } from '../../stores/timerStore';
import useIsAppActive from '../useIsAppActive';

/** Checkpoints the timers on entering and leaving the foreground, and at the countdown's end. */
export default function useTimerCheckpoints() {
  const timer = useTimerStore((state) => state.timer);
  const checkpointTimer = useTimerStore((state) => state.checkpointTimer);
  const isAppActive = useIsAppActive();

  useEffect(checkpointTimer, [checkpointTimer, isAppActive]);

  // Depends on all of `timer`, so that a timeout that fires early is set again.
  useEffect(() => {
    if (timer.countdownEndsAt === null || !isAppActive) return undefined;
    const timeoutId = setTimeout(checkpointTimer, getRemainingMs(timer, Date.now()));
    return () => clearTimeout(timeoutId);
  }, [checkpointTimer, isAppActive, timer]);
}
