import { createPeakSmoother } from '../../../libs/effects/peakSmoother';

/** Returns the rounded levels for `peaksDb`, which follow a steady -30 dB. */
function smoothPeaks(peaksDb) {
  const levelsDb = [...Array(20).fill(-30), ...peaksDb].map(createPeakSmoother());
  return levelsDb.slice(-peaksDb.length).map(Math.round);
}

test('halves the extra energy of a single high peak', () => {
  expect(smoothPeaks([-25, -30, -30])).toEqual([-27, -28, -29]);
});

test('holds the level through one failed read', () => {
  expect(smoothPeaks([-160, -30])).toEqual([-30, -30]);
});

test('falls when the silence continues', () => {
  expect(smoothPeaks([-160, -160, -160])).toEqual([-30, -33, -36]);
});
