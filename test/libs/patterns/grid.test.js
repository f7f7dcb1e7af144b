import {
  convertToFrame,
  countLitCells,
  createBlankGrid,
  invertGrid,
  LIT,
  moveCell,
  paintLine,
  resizeGrid
} from '../../../libs/patterns/grid';
import { formatGrid, parseGrid } from '../../support/patterns';

function drawLine([startColumn, startRow], [endColumn, endRow]) {
  const grid = createBlankGrid({ width: 6, height: 3 });
  const startCell = { column: startColumn, row: startRow };
  return formatGrid(paintLine(grid, startCell, { column: endColumn, row: endRow }, LIT));
}

test('a line between distant cells has no gap', () => {
  expect(drawLine([0, 0], [5, 2])).toEqual(['##....', '..##..', '....##']);
});

test('a line that leaves the grid does not wrap to another row', () => {
  expect(drawLine([-3, 1], [9, 1])).toEqual(['......', '######', '......']);
});

test('inverting swaps lit and unlit dots', () => {
  expect(formatGrid(invertGrid(parseGrid(['#..', '.##'])))).toEqual(['.##', '#..']);
});

test('growing adds unlit dots at the right and the bottom', () => {
  const grid = resizeGrid(parseGrid(['#.', '.#']), { width: 3, height: 3 });

  expect(formatGrid(grid)).toEqual(['#..', '.#.', '...']);
});

test('shrinking keeps the top-left corner', () => {
  const grid = resizeGrid(parseGrid(['#.#', '.##', '###']), { width: 2, height: 2 });

  expect(formatGrid(grid)).toEqual(['#.', '.#']);
});

test('resizing with an offset adds a margin', () => {
  const grid = resizeGrid(parseGrid(['#']), { width: 3, height: 3, left: 1, top: 1 });

  expect(formatGrid(grid)).toEqual(['...', '.#.', '...']);
});

test('counts lit dots', () => {
  expect(countLitCells(parseGrid(['#.#', '.#.']))).toBe(3);
});

test('a frame has full brightness for lit dots', () => {
  expect([...convertToFrame('101')]).toEqual([255, 0, 255]);
});

test.each([
  ['wraps to the next row', { column: 2, row: 0 }, 1, { column: 0, row: 1 }],
  ['stops at the first cell', { column: 0, row: 0 }, -1, { column: 0, row: 0 }],
  ['clamps a cell outside the grid', { column: 9, row: 9 }, 0, { column: 2, row: 1 }]
])('moveCell %s', (_description, cell, offset, expectedCell) => {
  expect(moveCell({ width: 3, height: 2 }, cell, offset)).toEqual(expectedCell);
});
