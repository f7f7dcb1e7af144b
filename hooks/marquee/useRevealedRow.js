import { useCallback, useRef } from 'react';

/** Returns `setRevealedRow(swipeable)`, which closes the previous row. `swipeable` may be null. */
export default function useRevealedRow() {
  const revealedRowRef = useRef(null);

  return useCallback((swipeable) => {
    if (revealedRowRef.current !== swipeable) revealedRowRef.current?.close();
    revealedRowRef.current = swipeable;
  }, []);
}
