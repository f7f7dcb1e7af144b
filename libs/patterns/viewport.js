import { SIZES } from '../../constants/theme';
import { clampNumber } from '../numbers';

/** In points: the width of a key on a phone's keyboard. A grid that needs smaller cells scrolls. */
const MIN_FITTED_CELL_SIZE = 32;
/** Unlit cells around the drawing in a preview, both sides together. */
const PREVIEW_MARGIN = 2;
/** With fewer, larger cells a preview could be mistaken for the editable grid. */
const MIN_PREVIEW_COLUMN_COUNT = 21;

/** Centres a grid that is shorter than the view, and otherwise keeps the view inside the grid. */
function clampOffset(offset, gridLength, viewLength) {
  const overflow = gridLength - viewLength;
  return overflow <= 0 ? overflow / 2 : clampNumber(offset, 0, overflow);
}

/**
 * Returns the part of `grid` that a `box` shows when its top-left corner is at the cell `scroll`.
 * `cellSize` is in points; `column`, `row`, `columnCount` and `rowCount` are in fractional cells.
 */
export function computeViewport({ grid, box, scroll }) {
  const fittedSize = Math.min(box.width / grid.width, box.height / grid.height);
  const isScrollable = fittedSize < MIN_FITTED_CELL_SIZE;
  const cellSize = isScrollable ? SIZES.touchTarget : fittedSize;
  const columnCount = box.width / cellSize;
  const rowCount = box.height / cellSize;
  return {
    isScrollable,
    cellSize,
    columnCount,
    rowCount,
    column: clampOffset(scroll.column, grid.width, columnCount),
    row: clampOffset(scroll.row, grid.height, rowCount)
  };
}

/** Returns the height, in points, at which a box of `boxWidth` shows every row of `grid`. */
export function computeFullHeight(grid, boxWidth) {
  const fittedSize = boxWidth / grid.width;
  const cellSize = fittedSize < MIN_FITTED_CELL_SIZE ? SIZES.touchTarget : fittedSize;
  return Math.ceil(grid.height * cellSize);
}

/** Returns the cell under the point (`x`, `y`) of the viewport's box. */
export function getCellAt({ cellSize, column, row }, { x, y }) {
  return { column: Math.floor(column + x / cellSize), row: Math.floor(row + y / cellSize) };
}

/** Returns the `cellSize`, `left` and `top`, in points, that centre all of `grid` in `box`. */
export function layoutPreview(grid, box) {
  const cellSize = Math.min(
    box.width / Math.max(grid.width + PREVIEW_MARGIN, MIN_PREVIEW_COLUMN_COUNT),
    box.height / (grid.height + PREVIEW_MARGIN)
  );
  return {
    cellSize,
    left: (box.width - grid.width * cellSize) / 2,
    top: (box.height - grid.height * cellSize) / 2
  };
}
