import { useEffect, useEffectEvent } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createBeatDetector } from '../../libs/effects/beatDetector';
import { computeMeterLevel } from '../../libs/effects/levelMeter';
import useServices from '../useServices';

/**
 * Runs the microphone while `isEnabled`. Returns two shared values: `soundLevel` (0–1), and
 * `hasPendingBeat`, which each beat sets and its consumer clears.
 */
export default function useSoundInput({ isEnabled, sensitivity, onError }) {
  const { microphone } = useServices();
  const soundLevel = useSharedValue(0);
  const hasPendingBeat = useSharedValue(false);

  const handleError = useEffectEvent(onError);
  const handleLevel = useEffectEvent((levelDb, detectBeat) => {
    soundLevel.set(computeMeterLevel(levelDb, sensitivity));
    if (detectBeat({ levelDb, timeMs: performance.now() }, sensitivity)) hasPendingBeat.set(true);
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const detectBeat = createBeatDetector();
    return microphone.subscribe({
      onLevel: (levelDb) => handleLevel(levelDb, detectBeat),
      onError: () => handleError()
    });
  }, [isEnabled, microphone]);

  return { soundLevel, hasPendingBeat };
}
