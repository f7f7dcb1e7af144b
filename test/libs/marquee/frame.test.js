import { DIRECTIONS } from '../../../constants/sign';
import { BLINK_PERIOD_MS } from '../../../libs/marquee/blink';
import { computeFrame } from '../../../libs/marquee/frame';
import { layoutSign } from '../../../libs/marquee/layout';
import { countLitDots, drawFrame } from './drawing';

const GRID = { columnCount: 24, rowCount: 11 };
const SMALL_GRID = { columnCount: 9, rowCount: 9 };

function drawLoop(layout) {
  return Array.from({ length: layout.loopLength + 1 }, (_, scrollOffset) =>
    drawFrame(layout, { scrollOffset })
  );
}

describe('scrolling', () => {
  test.each([
    ['left', 7, '.#####...'],
    ['right', 7, '...#####.'],
    ['up', 6, '..#####..'],
    ['down', 8, '..#####..']
  ])('moves the text one dot %s per step', (direction, rowIndex, expectedRow) => {
    const layout = layoutSign({ lines: ['L'], direction }, SMALL_GRID);
    expect(drawFrame(layout, { scrollOffset: 1 })[rowIndex]).toBe(expectedRow);
  });

  test('loops horizontally without a seam', () => {
    const frames = drawLoop(layoutSign({ lines: ['GO TEAM'] }, GRID));
    const shiftedFrames = frames.slice(0, -1).map((rows) => rows.map((row) => row.slice(1)));
    expect(frames.slice(1).map((rows) => rows.map((row) => row.slice(0, -1)))).toEqual(
      shiftedFrames
    );
  });

  test('loops vertically without a seam', () => {
    const frames = drawLoop(layoutSign({ lines: ['GO', 'TEAM'] }, GRID));
    const shiftedFrames = frames.slice(0, -1).map((rows) => rows.slice(1));
    expect(frames.slice(1).map((rows) => rows.slice(0, -1))).toEqual(shiftedFrames);
  });

  test.each(DIRECTIONS)('never leaves the panel dark when scrolling %s', (direction) => {
    const frames = drawLoop(layoutSign({ lines: ['GO TEAM'], direction }, GRID));
    expect(frames.map(countLitDots)).not.toContain(0);
  });

  test.each([
    ['a fractional', 3.9, 3],
    ['a negative', -1, 52],
    ['a very large', 53e9 + 3, 3]
  ])('accepts %s scrollOffset', (_description, scrollOffset, equivalentOffset) => {
    const layout = layoutSign({ lines: ['GO TEAM'] }, GRID);
    expect(drawFrame(layout, { scrollOffset })).toEqual(
      drawFrame(layout, { scrollOffset: equivalentOffset })
    );
  });

  test('does not move held text', () => {
    const layout = layoutSign({ lines: ['L'], holdStill: true }, SMALL_GRID);
    expect(drawFrame(layout, { scrollOffset: 3 })[7]).toBe('..#####..');
  });

  test('mirrors the text and its motion', () => {
    const layout = layoutSign({ lines: ['L'], mirror: true }, SMALL_GRID);
    expect(drawFrame(layout, { scrollOffset: 1 }).slice(6, 8)).toEqual(['.......#.', '...#####.']);
  });
});

describe('blinking', () => {
  const ANIMATED_MODES = ['sequential', 'random', 'breathing'];

  function listLitBrightness(blink, elapsedMs, text = 'TEAM') {
    const layout = layoutSign({ lines: [text], blink }, GRID);
    return [...computeFrame(layout, { scrollOffset: 0, elapsedMs })].filter(Boolean);
  }

  test('keeps full brightness without a blink mode', () => {
    expect(new Set(listLitBrightness('none', 700))).toEqual(new Set([255]));
  });

  test.each([
    [0, 255],
    [1000, 88]
  ])('breathes all dots together: at %i ms they are at %i', (elapsedMs, expected) => {
    expect(new Set(listLitBrightness('breathing', elapsedMs))).toEqual(new Set([expected]));
  });

  test('moves a sequential wave three columns to the right in 125 ms', () => {
    expect(listLitBrightness('sequential', 125, '_').slice(3, 5)).toEqual(
      listLitBrightness('sequential', 0, '_').slice(0, 2)
    );
  });

  test('gives the dots of one column different random brightness', () => {
    expect(new Set(listLitBrightness('random', 0, '|')).size).toBeGreaterThan(4);
  });

  test.each(ANIMATED_MODES)('repeats %s after the blink period', (blink) => {
    expect(listLitBrightness(blink, 300 + BLINK_PERIOD_MS)).toEqual(listLitBrightness(blink, 300));
  });

  test.each(ANIMATED_MODES)('keeps every dot of the text visible in %s', (blink) => {
    for (let elapsedMs = 0; elapsedMs < BLINK_PERIOD_MS; elapsedMs += 50) {
      const visibleDots = listLitBrightness(blink, elapsedMs, 'L').filter((value) => value >= 88);
      expect(visibleDots).toHaveLength(11);
    }
  });
});
