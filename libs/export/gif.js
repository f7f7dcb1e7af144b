import { createLruCache } from '../lruCache';
import { encodeFileHeader, encodeFileTrailer, encodeImageHeader, encodeStrip } from './gifBlocks';
import { TRANSPARENT_INDEX } from './gifPalette';
import { createGifRenderer, getStripKey } from './gifRenderer';
import { createScene } from './scene';
import { iterateFrameRuns } from './timeline';

const MAX_CACHED_STRIP_COUNT = 180;
/** GIF89a disposal methods: what a viewer does with an image before it draws the next one. */
const DISPOSAL = { keep: 1, clear: 2 };

/** GIF delays are whole centiseconds. Rounding the timestamps keeps the total exact. */
function computeDelayMs({ startIndex, endIndex }, fps) {
  return 10 * (Math.round((100 * endIndex) / fps) - Math.round((100 * startIndex) / fps));
}

/**
 * Encodes `{ sign, patterns, durationS, fps, width, aspect, transparent, watermark }` as a looping
 * GIF. Yields `{ bytes, progress }` after each strip; the chunks, concatenated, are the file.
 */
export function* encodeGif(options) {
  const scene = createScene(options);
  const { palette, planImage, renderStrip } = createGifRenderer(scene, options);
  const encodedStrips = createLruCache(MAX_CACHED_STRIP_COUNT);

  function* encodeImage(run) {
    const isFirst = run.startIndex === 0;
    const { bounds, strips } = planImage(run.frame, isFirst);
    yield encodeImageHeader(bounds, {
      first: isFirst,
      palette: isFirst ? palette : null,
      delay: computeDelayMs(run, options.fps),
      // After the first frame of an opaque GIF, the cells that did not change are transparent.
      transparent: options.transparent || !isFirst,
      transparentIndex: TRANSPARENT_INDEX,
      dispose: options.transparent ? DISPOSAL.clear : DISPOSAL.keep
    });

    for (const strip of strips) {
      yield encodedStrips.getOrCreate(getStripKey(strip), () =>
        encodeStrip(renderStrip(strip), strip.isLast)
      );
    }
  }

  yield { bytes: encodeFileHeader(), progress: 0 };
  for (const run of iterateFrameRuns(scene.layout, options)) {
    for (const bytes of encodeImage(run)) yield { bytes, progress: run.progress };
  }
  yield { bytes: encodeFileTrailer(), progress: 1 };
}
