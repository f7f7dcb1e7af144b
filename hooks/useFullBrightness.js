import { useEffect } from 'react';
import useIsScreenActive from './useIsScreenActive';
import useServices from './useServices';

/** Holds the display at full brightness while the calling screen is active. */
export default function useFullBrightness() {
  const { display } = useServices();
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isScreenActive) return undefined;
    display.maximizeBrightness();
    return () => {
      display.restoreBrightness();
    };
  }, [display, isScreenActive]);
}
