import { areFramesEqual, FRAME_FUNCTIONS } from '../../../libs/effects/frames';

function drawLevels(length, getLevel) {
  return Array.from({ length }, (_, index) => (getLevel(index) > 0 ? '#' : '.')).join('');
}

test('SOS repeats in Morse timing with a 200 ms unit', () => {
  const units = drawLevels(37, (index) => FRAME_FUNCTIONS.sos({ elapsedMs: index * 200 }).level);

  expect(units).toBe('#.#.#...###.###.###...#.#.#.......#.#');
});

test('breathing rises and falls once per cycle', () => {
  const levels = [0, 0.25, 0.5, 1].map((phase) => FRAME_FUNCTIONS.breathing({ phase }).level);

  expect(levels).toEqual([0, expect.closeTo(0.5), 1, 0]);
});

test('police lights one side per cycle, in turn', () => {
  const getFrame = (index) => FRAME_FUNCTIONS.police({ phase: index / 4 });

  expect(drawLevels(12, (index) => getFrame(index).redLevel)).toBe('####....####');
  expect(drawLevels(12, (index) => getFrame(index).blueLevel)).toBe('....####....');
});

test.each([0, 0.1, 0.2, 0.33])(
  'a 60 Hz display shows all 20 strobe flashes from phase %d',
  (startPhase) => {
    const frames = drawLevels(
      60,
      (index) => FRAME_FUNCTIONS.strobe({ phase: startPhase + index / 3 }).level
    );

    expect(frames.match(/#+/g)).toHaveLength(20);
  }
);

test.each([
  ['sos', { elapsedMs: 0 }, { elapsedMs: 190 }, true],
  ['sos', { elapsedMs: 190 }, { elapsedMs: 200 }, false],
  ['beatFlash', { sinceFlashMs: 1200 }, { sinceFlashMs: 5000 }, true]
])('%s frames at %j and %j are equal: %s', (effect, first, second, expected) => {
  const computeFrame = FRAME_FUNCTIONS[effect];

  expect(areFramesEqual(computeFrame(first), computeFrame(second))).toBe(expected);
});

describe('over a minute, the candle', () => {
  const sways = Array.from(
    { length: 3600 },
    (_, index) => FRAME_FUNCTIONS.candle({ elapsedMs: (index * 1000) / 60 }).sway
  );

  test('leans far to both sides', () => {
    expect(Math.min(...sways)).toBeLessThan(-0.8);
    expect(Math.max(...sways)).toBeGreaterThan(0.8);
  });

  test('never moves more than 2% of its range in one frame', () => {
    const steps = sways.slice(1).map((sway, index) => Math.abs(sway - sways[index]));

    expect(Math.max(...steps)).toBeLessThan(0.04);
  });
});
