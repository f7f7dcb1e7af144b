import { SECOND_MS } from '../../constants/time';
import { BLINK_PERIOD_MS } from '../marquee/blink';
import { computeFrame } from '../marquee/frame';
import { layoutSign } from '../marquee/layout';
import { getScrollRate } from '../marquee/motion';
import { isAnimated } from '../marquee/playback';

/** Returns the smallest divisor of `stepCount` from `minLoopLength` up, else `minLoopLength`. */
function findSeamlessLoopLength(stepCount, minLoopLength) {
  let loopLength = minLoopLength;
  while (loopLength < stepCount && stepCount % loopLength !== 0) loopLength++;
  return loopLength;
}

/** Lays out the sign with a gap between repeats that makes the export loop without a jump. */
export function layoutSeamlessLoop({ sign, patterns, durationS }, { columnCount, rowCount }) {
  const { loopLength } = layoutSign(sign, { columnCount, rowCount, patterns });
  const minLoopLength = findSeamlessLoopLength(durationS * getScrollRate(sign.speed), loopLength);
  return layoutSign(sign, { columnCount, rowCount, patterns, minLoopLength });
}

function computeExportFrame(layout, { sign, durationS, fps }, frameIndex) {
  // The blink is stretched to a whole number of periods, so that it loops with the file.
  const periodCount = Math.round((durationS * SECOND_MS) / BLINK_PERIOD_MS);
  return computeFrame(layout, {
    scrollOffset: (frameIndex * getScrollRate(sign.speed)) / fps,
    elapsedMs: (frameIndex * periodCount * BLINK_PERIOD_MS) / (durationS * fps)
  });
}

function areFramesEqual(first, second) {
  return first.every((brightness, index) => brightness === second[index]);
}

/**
 * Yields each run of identical frames as `{ frame, startIndex, endIndex, progress }`. `endIndex` is
 * exclusive, and `progress` is the share of the export that ends with the run.
 */
export function* iterateFrameRuns(layout, options) {
  const frameCount = options.durationS * options.fps;

  let run = { frame: computeExportFrame(layout, options, 0), startIndex: 0 };
  for (let index = 1; index < frameCount && isAnimated(layout); index++) {
    const frame = computeExportFrame(layout, options, index);
    if (areFramesEqual(frame, run.frame)) continue;
    yield { ...run, endIndex: index, progress: index / frameCount };
    run = { frame, startIndex: index };
  }
  yield { ...run, endIndex: frameCount, progress: 1 };
}
