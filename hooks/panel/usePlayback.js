import { useCallback, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { getScrollRate } from '../../libs/marquee/motion';
import {
  advancePlayback,
  INITIAL_PLAYBACK,
  isAnimated,
  needsRedraw
} from '../../libs/marquee/playback';
import useFrameClock from '../useFrameClock';

function completeStep(playback) {
  'worklet';
  return { ...playback, stepWeight: 1 };
}

/**
 * Runs the frame clock of `layout` on the UI thread. Returns a shared playback state that changes
 * only when the panel must be redrawn. A new `layout` starts again from the start of its text.
 */
export default function usePlayback(layout, { speed, isPlaying }) {
  const clock = useSharedValue(INITIAL_PLAYBACK);
  const visiblePlayback = useSharedValue(INITIAL_PLAYBACK);
  // Shared, because registering a new frame callback for each speed would lose one frame's time.
  const scrollRate = useSharedValue(getScrollRate(speed));

  const advanceClock = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      const deltaMs = timeSincePreviousFrame ?? 0;
      const next = advancePlayback(clock.get(), { layout, scrollRate: scrollRate.get(), deltaMs });
      clock.set(next);
      if (needsRedraw(layout, visiblePlayback.get(), next)) visiblePlayback.set(next);
    },
    [clock, layout, scrollRate, visiblePlayback]
  );

  useEffect(() => {
    scrollRate.set(getScrollRate(speed));
  }, [scrollRate, speed]);

  useEffect(() => {
    clock.set(INITIAL_PLAYBACK);
    visiblePlayback.set(INITIAL_PLAYBACK);
  }, [clock, layout, visiblePlayback]);

  const isRunning = isPlaying && isAnimated(layout);
  useFrameClock(advanceClock, isRunning);

  useEffect(() => {
    if (!isRunning) visiblePlayback.modify(completeStep);
  }, [isRunning, visiblePlayback]);

  return visiblePlayback;
}
