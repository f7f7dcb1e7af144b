import { advancePlayback, INITIAL_PLAYBACK } from '../../../libs/effects/playback';

const SILENCE = { soundLevel: 0, hasBeat: false };

function getFlashTimes(beatTimesMs, frequencyHz) {
  const flashTimesMs = [];
  let playback = INITIAL_PLAYBACK;
  for (let timeMs = 0; timeMs <= beatTimesMs.at(-1); timeMs += 10) {
    const hasBeat = beatTimesMs.includes(timeMs);
    playback = advancePlayback(playback, { deltaMs: 10, frequencyHz, soundLevel: 0, hasBeat });
    if (playback.sinceFlashMs === 0) flashTimesMs.push(timeMs);
  }
  return flashTimesMs;
}

test('a frequency change after an hour continues from the same phase', () => {
  const slow = advancePlayback(INITIAL_PLAYBACK, {
    ...SILENCE,
    deltaMs: 3600500,
    frequencyHz: 0.5
  });
  const fast = advancePlayback(slow, { ...SILENCE, deltaMs: 10, frequencyHz: 20 });

  expect([slow.phase, fast.phase]).toEqual([1800.25, 1800.45]);
});

test('the first beat flashes at the lowest frequency', () => {
  expect(getFlashTimes([0], 0.5)).toEqual([0]);
});

test('a beat that comes sooner than the frequency allows does not flash', () => {
  expect(getFlashTimes([0, 200, 400, 600, 800], 3)).toEqual([0, 400, 800]);
});

test('every beat flashes when the frequency allows it', () => {
  expect(getFlashTimes([0, 200, 400, 600, 800], 5)).toEqual([0, 200, 400, 600, 800]);
});

test('a beat that comes just too soon flashes as soon as the frequency allows', () => {
  expect(getFlashTimes([0, 320, 700], 3)).toEqual([0, 340, 700]);
});

test('a beat flashes once at the highest frequency', () => {
  expect(getFlashTimes([0, 200], 20)).toEqual([0, 200]);
});
