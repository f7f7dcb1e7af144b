import { useCallback } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { EFFECTS } from '../../constants/effects';
import { areFramesEqual, FRAME_FUNCTIONS } from '../../libs/effects/frames';
import { advancePlayback, INITIAL_PLAYBACK } from '../../libs/effects/playback';
import useFrameClock from '../useFrameClock';
import useSoundInput from './useSoundInput';

/**
 * Returns the current frame of a preset as a shared value, advanced on the UI thread while
 * `isPlaying`. It is set only when the frame differs, because each set redraws the whole canvas.
 */
export default function useEffectFrame(
  { effect, frequencyHz, sensitivity },
  { isPlaying, onMicrophoneError }
) {
  const { isStatic, needsMicrophone } = EFFECTS[effect];
  const computeFrame = FRAME_FUNCTIONS[effect];
  const playback = useSharedValue(INITIAL_PLAYBACK);
  const frame = useSharedValue(computeFrame(INITIAL_PLAYBACK));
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
      const nextFrame = computeFrame(playback.get());
      if (!areFramesEqual(nextFrame, frame.get())) frame.set(nextFrame);
    },
    [computeFrame, frame, hasPendingBeat, playback, sharedFrequencyHz, soundLevel]
  );
  useFrameClock(handleFrame, isPlaying && !isStatic);

  return frame;
}
