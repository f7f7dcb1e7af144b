import { createDefaultPreset } from '../../../libs/effects/presets';
import { computeF1Score, createMusicTrace, createToneTrace, detectBeatTimes } from './levelTraces';

const SENSITIVITIES = [0, 25, 50, 75, 90, 100];

/** Samples 30 ms apart: `baselineDb` until 3000 ms, and then `levelsDb`. */
function createTrace(baselineDb, levelsDb = []) {
  return [...Array(100).fill(baselineDb), ...levelsDb].map((levelDb, index) => ({
    levelDb,
    timeMs: index * 30
  }));
}

function detectAtEverySensitivity(trace) {
  return SENSITIVITIES.flatMap((sensitivity) => detectBeatTimes(trace, sensitivity));
}

test('needs more than twice the average energy at sensitivity 0', () => {
  expect(detectBeatTimes(createTrace(-30, [-27.1]), 0)).toEqual([]);
  expect(detectBeatTimes(createTrace(-30, [-26.9]), 0)).toEqual([3000]);
});

test('detects a smaller rise at a higher sensitivity', () => {
  expect(detectBeatTimes(createTrace(-30, [-27.1]), 20)).toEqual([3000]);
});

test('ignores a second rise after 120 ms', () => {
  expect(detectBeatTimes(createTrace(-30, [-10, -30, -30, -30, -10]), 60)).toEqual([3000]);
});

test('detects a second rise after 150 ms', () => {
  expect(detectBeatTimes(createTrace(-30, [-10, -30, -30, -30, -30, -10]), 60)).toEqual([
    3000, 3150
  ]);
});

test('detects one beat for a sound that starts and then holds', () => {
  expect(detectBeatTimes(createTrace(-40, Array(50).fill(-10)), 100)).toEqual([3000]);
});

test('ignores a rise below the noise floor', () => {
  expect(detectAtEverySensitivity(createTrace(-80, [-60]))).toEqual([]);
});

test('detects a click after digital silence', () => {
  expect(detectBeatTimes(createTrace(-160, [-20]), 60)).toEqual([3000]);
});

test('detects no beat in silence', () => {
  expect(detectAtEverySensitivity(createTrace(-160))).toEqual([]);
});

describe.each(['ios', 'android'])('on %s levels', (platform) => {
  test.each([60, 90, 120, 150, 180])('has an F1 of 0.9 or more at %i BPM in a crowd', (bpm) => {
    const music = createMusicTrace({ bpm, crowdDb: -12, platform, seed: 1 });
    const { sensitivity } = createDefaultPreset('beatFlash');

    expect(computeF1Score(music, sensitivity)).toBeGreaterThanOrEqual(0.9);
  });

  test.each([50, 440])('detects no beat in a steady %i Hz tone', (frequencyHz) => {
    const trace = createToneTrace({ frequencyHz, amplitude: 0.3, platform, seed: 1 });

    expect(detectAtEverySensitivity(trace)).toEqual([]);
  });
});

test.each([60, 120, 180])('has an F1 of 0.9 or more at %i BPM in a loud crowd on iOS', (bpm) => {
  const music = createMusicTrace({ bpm, crowdDb: -6, platform: 'ios', seed: 1 });
  const { sensitivity } = createDefaultPreset('beatFlash');

  expect(computeF1Score(music, sensitivity)).toBeGreaterThanOrEqual(0.9);
});
