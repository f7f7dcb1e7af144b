// A grid is `{ width, height, cells }`, with one '0' or '1' per dot in `cells`, row by row.
// A cell is `{ column, row }`, and may lie outside the grid.
import { MAX_BRIGHTNESS } from '../marquee/textBlock';
import { clampNumber } from '../numbers';

export const LIT = '1';
export const UNLIT = '0';

/** Returns the index of a cell in `cells`, or -1 when it lies outside the grid. */
function getCellIndex({ width, height }, { column, row }) {
  const isInside = column >= 0 && column < width && row >= 0 && row < height;
  return isInside ? row * width + column : -1;
}

/** Returns the cell `offset` cells on in reading order, clamped to the first and the last cell. */
export function moveCell({ width, height }, { column, row }, offset) {
  const index = clampNumber(row * width + column + offset, 0, width * height - 1);
  return { column: index % width, row: Math.floor(index / width) };
}

export function extractGrid({ width, height, cells }) {
  return { width, height, cells };
}

export function createBlankGrid({ width, height }) {
  return { width, height, cells: UNLIT.repeat(width * height) };
}

export function isSameGrid(first, second) {
  return first.width === second.width && first.cells === second.cells;
}

export function isBlankGrid(grid) {
  return !grid.cells.includes(LIT);
}

export function isCellLit(grid, cell) {
  return grid.cells[getCellIndex(grid, cell)] === LIT;
}

export function countLitCells(grid) {
  return grid.cells.replaceAll(UNLIT, '').length;
}

export function invertGrid(grid) {
  return { ...grid, cells: grid.cells.replace(/./g, (value) => (value === LIT ? UNLIT : LIT)) };
}

/** Returns a grid of `width` × `height` with `grid` at (`left`, `top`), cropped or padded to fit. */
export function resizeGrid(grid, { width, height, left = 0, top = 0 }) {
  const sourceRows = grid.cells.match(new RegExp(`.{${grid.width}}`, 'g'));
  const rows = Array.from({ length: height }, (_row, rowIndex) => {
    const shiftedRow = UNLIT.repeat(left) + (sourceRows[rowIndex - top] ?? '');
    return shiftedRow.padEnd(width, UNLIT).slice(0, width);
  });
  return { width, height, cells: rows.join('') };
}

/** Returns the number of lit cells that resizing `grid` to `width` × `height` would remove. */
export function countCroppedCells(grid, { width, height }) {
  return countLitCells(grid) - countLitCells(resizeGrid(grid, { width, height }));
}

/** Sets every cell on the straight line from `startCell` to `endCell` to `value`. */
export function paintLine(grid, startCell, endCell, value) {
  const columnSpan = endCell.column - startCell.column;
  const rowSpan = endCell.row - startCell.row;
  const stepCount = Math.max(1, Math.abs(columnSpan), Math.abs(rowSpan));
  let { cells } = grid;
  for (let step = 0; step <= stepCount; step++) {
    const index = getCellIndex(grid, {
      column: Math.round(startCell.column + (columnSpan * step) / stepCount),
      row: Math.round(startCell.row + (rowSpan * step) / stepCount)
    });
    if (index !== -1) cells = cells.slice(0, index) + value + cells.slice(index + 1);
  }
  return { ...grid, cells };
}

/** Returns `cells` as a panel frame: one brightness byte per dot. */
export function convertToFrame(cells) {
  const frame = new Uint8Array(cells.length);
  for (let index = 0; index < cells.length; index++) {
    if (cells[index] === LIT) frame[index] = MAX_BRIGHTNESS;
  }
  return frame;
}
