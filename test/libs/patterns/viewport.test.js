import { computeFullHeight, computeViewport, layoutPreview } from '../../../libs/patterns/viewport';

const SMALL_PHONE_BOX = { width: 288, height: 264 };
const LARGEST_GRID = { width: 64, height: 16 };

function getViewport(grid, scroll = { column: 0, row: 0 }) {
  return computeViewport({ grid, box: SMALL_PHONE_BOX, scroll });
}

test('a small grid is shown whole and centred', () => {
  expect(getViewport({ width: 9, height: 7 })).toMatchObject({
    isScrollable: false,
    cellSize: 32,
    column: 0,
    row: -0.625
  });
});

test('the largest grid scrolls with 44-point cells', () => {
  expect(getViewport(LARGEST_GRID)).toMatchObject({ isScrollable: true, cellSize: 44 });
});

test('scrolling stops at the edges of the grid', () => {
  expect(getViewport(LARGEST_GRID, { column: -5, row: 99 })).toMatchObject({ column: 0, row: 10 });
});

test('a preview centres the grid with a margin of one dot', () => {
  expect(layoutPreview({ width: 9, height: 7 }, { width: 300, height: 90 })).toEqual({
    cellSize: 10,
    left: 105,
    top: 10
  });
});

test.each([
  ['fitted cells', { width: 9, height: 7 }, 280],
  ['44 pt cells for a grid that scrolls', { width: 64, height: 7 }, 308]
])('the full height uses %s', (_description, size, expectedHeight) => {
  expect(computeFullHeight(size, 360)).toBe(expectedHeight);
});

test('a tall preview of a narrow grid still shows 21 columns', () => {
  expect(layoutPreview({ width: 9, height: 7 }, { width: 420, height: 400 }).cellSize).toBe(20);
});
