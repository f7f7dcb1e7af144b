import { advanceMeter, computeMeterLevel, SILENT_METER } from '../../../libs/effects/levelMeter';

/** Returns the bars `durationMs` after one full-scale sound. */
function getBarsAfterImpulse(durationMs) {
  let meter = advanceMeter(SILENT_METER, 1, 0);
  for (let timeMs = 0; timeMs < durationMs; timeMs += 10) meter = advanceMeter(meter, 0, 10);
  return meter.bars;
}

test.each([
  [-160, 100, 0],
  [-32.5, 50, 0.5],
  [-12.5, 0, 0.5],
  [-52.5, 100, 0.5],
  [0, 50, 1]
])('%d dB at sensitivity %i fills %d of the meter', (levelDb, sensitivity, expected) => {
  expect(computeMeterLevel(levelDb, sensitivity)).toBeCloseTo(expected);
});

test('the centre bar rises at once', () => {
  expect(getBarsAfterImpulse(0).map((bar) => bar.level)).toEqual([1, 0, 0, 0, 0, 0, 0, 0]);
});

test('a sound moves outwards by one bar every 60 ms', () => {
  expect(getBarsAfterImpulse(180).map((bar) => Math.ceil(bar.level))).toEqual([
    1, 1, 1, 1, 0, 0, 0, 0
  ]);
});

test('a level loses 12% at each bar', () => {
  expect(getBarsAfterImpulse(120)[2].level / getBarsAfterImpulse(60)[1].level).toBeCloseTo(0.88);
});

test('the peak holds while the level falls', () => {
  expect(getBarsAfterImpulse(800)[0]).toMatchObject({ level: expect.closeTo(0.28), peak: 1 });
});

test('the peak falls after its hold time', () => {
  expect(getBarsAfterImpulse(1800)[0].peak).toBeCloseTo(0.5);
});
