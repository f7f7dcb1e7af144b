import { Skia } from '@shopify/react-native-skia';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { computeBlendedFrame } from '../../libs/marquee/playback';
import { drawPanel } from './panelShader';

// When React updates a canvas, Skia reads the current picture on the JavaScript thread and throws
// if the UI thread has disposed it meanwhile. Replaced pictures are therefore disposed with a lag.
const RETAINED_PICTURE_COUNT = 30;

function recordPicture(material, frame) {
  'worklet';
  const recorder = Skia.PictureRecorder();
  drawPanel(recorder.beginRecording(material.bounds), material, frame);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Returns a shared Skia picture of the panel that follows the shared `playback` state. */
export default function usePanelPicture(layout, material, playback) {
  const picture = useDerivedValue(() =>
    recordPicture(material, computeBlendedFrame(layout, playback.get()))
  );
  const replacedPictures = useSharedValue([]);

  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (previous === null || previous === current) return;
      const queue = replacedPictures.get();
      if (queue.length === RETAINED_PICTURE_COUNT) queue[0].dispose();
      replacedPictures.set([...queue, previous].slice(-RETAINED_PICTURE_COUNT));
    }
  );

  return picture;
}
