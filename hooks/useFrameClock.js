import { useEffect } from 'react';
import { useFrameCallback } from 'react-native-reanimated';

/** Calls the memoized worklet `onFrame` on the UI thread in each display frame while `isRunning`. */
export default function useFrameClock(onFrame, isRunning) {
  const frameCallback = useFrameCallback(onFrame, false);

  useEffect(() => {
    frameCallback.setActive(isRunning);
  }, [frameCallback, isRunning]);
}
