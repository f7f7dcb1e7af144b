import { useCallback, useSyncExternalStore } from 'react';
import useIsScreenActive from './useIsScreenActive';

/**
 * Returns the current time in epoch milliseconds, rounded down to the latest tick, and re-renders
 * the calling component on each tick while `isTicking` and its screen is active. Ticks fall
 * `intervalMs` apart, in phase with `originMs`, so that digits change exactly on their second.
 */
export default function useCurrentTime({ intervalMs, originMs = 0, isTicking = true }) {
  const isScreenActive = useIsScreenActive();

  const getTickTime = useCallback(
    () => originMs + Math.floor((Date.now() - originMs) / intervalMs) * intervalMs,
    [intervalMs, originMs]
  );

  const subscribeToTicks = useCallback(
    (onTick) => {
      let timer;
      function scheduleTick() {
        timer = setTimeout(handleTick, getTickTime() + intervalMs - Date.now());
      }
      function handleTick() {
        scheduleTick();
        onTick();
      }
      if (isTicking && isScreenActive) scheduleTick();
      return () => clearTimeout(timer);
    },
    [getTickTime, intervalMs, isScreenActive, isTicking]
  );

  return useSyncExternalStore(subscribeToTicks, getTickTime);
}
