import { useCallback, useRef } from 'react';
import { postponeFrameTasks } from '../../libs/frameQueue';

/** In points per millisecond: about ten sign cards a second, too fast to read. */
const FAST_SCROLL_SPEED = 1.5;
/** Outlasts the interval between two scroll events. */
const RENDER_DELAY_MS = 80;

/**
 * Returns an `onScroll` handler that postpones still pictures during a fast vertical scroll, which
 * leaves the JavaScript thread free to mount rows.
 */
export default function useFastScrollHandler() {
  const previousScrollRef = useRef({ offset: 0, timeMs: 0 });

  return useCallback(({ nativeEvent }) => {
    const previous = previousScrollRef.current;
    const current = { offset: nativeEvent.contentOffset.y, timeMs: Date.now() };
    const speed = Math.abs(current.offset - previous.offset) / (current.timeMs - previous.timeMs);
    if (speed > FAST_SCROLL_SPEED) postponeFrameTasks(RENDER_DELAY_MS);
    previousScrollRef.current = current;
  }, []);
}
