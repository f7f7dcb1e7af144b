import {
  convertToFrame,
  countLitCells,
  createBlankGrid,
  invertGrid,
  LIT,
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
