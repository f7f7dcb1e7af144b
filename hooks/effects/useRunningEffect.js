import { useEffect, useState } from 'react';
import { isFlashingPreset, limitToSafeFrequency } from '../../libs/effects/presets';
import { useEffectsStore } from '../../stores/effectsStore';
import { subscribeToAppState } from '../useIsAppActive';

/**
 * The state of one full-screen run of `effect`. `preset` is the saved one, limited to the safe
 * frequency until the user sets a frequency during this run.
 */
export default function useRunningEffect(effect) {
  const savedPreset = useEffectsStore((state) => state.presets[effect]);
  const updatePreset = useEffectsStore((state) => state.updatePreset);
  const [hasSetFrequency, setHasSetFrequency] = useState(false);
  const [isPaused, setIsPaused] = useState(false);

  const preset = hasSetFrequency ? savedPreset : limitToSafeFrequency(savedPreset);
  const isFlashing = isFlashingPreset(preset);

  // A flashing effect must not resume by itself when the app returns to the foreground.
  useEffect(() => {
    if (!isFlashing) return undefined;
    return subscribeToAppState((appState) => {
      if (appState === 'background') setIsPaused(true);
    });
  }, [isFlashing]);

  function changePreset(changes) {
    if ('frequencyHz' in changes) setHasSetFrequency(true);
    updatePreset(effect, changes);
  }

  return {
    preset,
    savedFrequencyHz: savedPreset.frequencyHz,
    isFlashing,
    isPaused,
    setIsPaused,
    changePreset
  };
}
