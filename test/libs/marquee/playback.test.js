import { layoutSign } from '../../../libs/marquee/layout';
import { getScrollRate } from '../../../libs/marquee/motion';
import {
  advancePlayback,
  computeBlendedFrame,
  INITIAL_PLAYBACK,
  needsRedraw
} from '../../../libs/marquee/playback';

const GRID = { columnCount: 9, rowCount: 7 };
const layout = layoutSign({ lines: ['L'] }, GRID);

function createPlayback(scrollOffset, stepWeight = 1) {
  return { ...INITIAL_PLAYBACK, scrollOffset, stepWeight };
}

function advanceFrom(scrollOffset, { speed, deltaMs }) {
  return advancePlayback(createPlayback(scrollOffset), {
    layout,
    scrollRate: getScrollRate(speed),
    deltaMs
  });
}

describe('advancePlayback', () => {
  test('advances four steps a second per unit of speed', () => {
    expect(advanceFrom(1, { speed: 3, deltaMs: 1000 }).scrollOffset).toBe(13);
  });

  test('wraps at the end of the loop', () => {
    expect(advanceFrom(layout.loopLength - 1, { speed: 1, deltaMs: 1000 }).scrollOffset).toBe(3);
  });

  test('weights a step by the part of the display frame that follows it', () => {
    expect(advanceFrom(0.85, { speed: 5, deltaMs: 10 }).stepWeight).toBeCloseTo(0.25);
  });

  test('completes the blend in the next display frame', () => {
    expect(advanceFrom(1.05, { speed: 5, deltaMs: 10 }).stepWeight).toBe(1);
  });
});

describe('needsRedraw', () => {
  test.each([
    ['is false within a step', createPlayback(1.2), createPlayback(1.8), false],
    ['is true for a new step', createPlayback(1.8), createPlayback(2.5), true],
    ['is true when a blend completes', createPlayback(2.1, 0.5), createPlayback(2.4), true]
  ])('%s', (_description, previous, next, expected) => {
    expect(needsRedraw(layout, previous, next)).toBe(expected);
  });

  test('is true within a step of blinking text', () => {
    const blinkingLayout = layoutSign({ lines: ['L'], blink: 'breathing' }, GRID);
    expect(needsRedraw(blinkingLayout, createPlayback(1.2), createPlayback(1.8))).toBe(true);
  });
});

describe('computeBlendedFrame', () => {
  test('divides a dot between its previous and its current position', () => {
    const frame = computeBlendedFrame(layout, createPlayback(1, 0.2));
    expect([...frame.subarray(0, 4)]).toEqual([0, 51, 204, 0]);
  });
});
