import { useCallback, useEffect } from 'react';
import { useDerivedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { EFFECTS } from '../../constants/effects';
import { advancePlayback, INITIAL_PLAYBACK } from '../../libs/effects/playback';
import useSoundInput from './useSoundInput';

/** Returns the shared playback state of a preset, advanced on the UI thread while `isPlaying`. */
export default function useEffectPlayback(
  { effect, frequencyHz, sensitivity },
  { isPlaying, onMicrophoneError }
) {
  const { isStatic, needsMicrophone } = EFFECTS[effect];
  const playback = useSharedValue(INITIAL_PLAYBACK);
  // Shared, so that dragging the slider does not register a new frame callback at each step.
  const sharedFrequencyHz = useDerivedValue(() => frequencyHz);
  const { soundLevel, hasPendingBeat } = useSoundInput({
    isEnabled: isPlaying && needsMicrophone,
    sensitivity,
    onError: onMicrophoneError
  });

  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      const input = {
        deltaMs: timeSincePreviousFrame ?? 0,
        frequencyHz: sharedFrequencyHz.get(),
        soundLevel: soundLevel.get(),
        hasBeat: hasPendingBeat.get()
      };
      hasPendingBeat.set(false);
      playback.set(advancePlayback(playback.get(), input));
    },
    [hasPendingBeat, playback, sharedFrequencyHz, soundLevel]
  );
  const frameCallback = useFrameCallback(handleFrame, false);

  useEffect(() => {
    frameCallback.setActive(isPlaying && !isStatic);
  }, [frameCallback, isPlaying, isStatic]);

  return playback;
}
