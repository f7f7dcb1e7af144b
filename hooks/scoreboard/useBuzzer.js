import { useEffect } from 'react';
import { getBuzzerTimeMs, syncClock } from '../../libs/scoring/timed/clock';
import { useMatchStore } from '../../stores/matchStore';
import useIsAppActive from '../useIsAppActive';
import useServices from '../useServices';

/** Ends the period, with a haptic, when the countdown of the current match runs out. */
export default function useBuzzer() {
  const { haptics } = useServices();
  const isAppActive = useIsAppActive();
  const buzzerTimeMs = useMatchStore(({ match }) => match && getBuzzerTimeMs(match));
  const updateMatch = useMatchStore((state) => state.updateMatch);

  useEffect(() => {
    if (buzzerTimeMs === null || !isAppActive) return undefined;
    function endPeriod() {
      if (updateMatch((match) => syncClock(match, buzzerTimeMs))) haptics.playWarning();
    }
    const timer = setTimeout(endPeriod, Math.max(0, buzzerTimeMs - Date.now()));
    return () => clearTimeout(timer);
  }, [buzzerTimeMs, haptics, isAppActive, updateMatch]);
}
