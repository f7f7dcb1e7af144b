import { SKIPPED_CELL } from './cellStates';

/** Enough pixels to fill an LZW dictionary, and few enough to keep Cancel prompt. */
const STRIP_PIXEL_COUNT = 100000;
/** Rows that scroll vertically recur in the next frames, so thin strips come from the cache. */
const RECURRING_STRIP_PIXEL_COUNT = 8000;
/** A GIF image cannot be empty. */
const MIN_BOUNDS = { left: 0, top: 0, width: 1, height: 1 };

/** Returns the bounds of the cells that are not skipped. */
export function findCellBounds(cells, { left, top, cellSize, columnCount }) {
  const isColumnUsed = new Uint8Array(columnCount);
  const isRowUsed = new Uint8Array(cells.length / columnCount);
  cells.forEach((state, index) => {
    if (state === SKIPPED_CELL) return;
    isColumnUsed[index % columnCount] = 1;
    isRowUsed[Math.floor(index / columnCount)] = 1;
  });
  const firstColumn = isColumnUsed.indexOf(1);
  const firstRow = isRowUsed.indexOf(1);
  if (firstRow === -1) return MIN_BOUNDS;
  return {
    left: left + firstColumn * cellSize,
    top: top + firstRow * cellSize,
    width: (isColumnUsed.lastIndexOf(1) + 1 - firstColumn) * cellSize,
    height: (isRowUsed.lastIndexOf(1) + 1 - firstRow) * cellSize
  };
}

/**
 * Cuts `bounds` into horizontal strips between rows of the grid. A strip is its bounds, the `cells`
 * of the rows that it covers, the `firstRow` of those, and that row's distance `rowOffset` from the
 * strip's top.
 */
export function splitIntoStrips(bounds, cells, geometry, isScrollingVertically) {
  const { cellSize, columnCount } = geometry;
  const pixelCount = isScrollingVertically ? RECURRING_STRIP_PIXEL_COUNT : STRIP_PIXEL_COUNT;
  const rowsPerStrip = Math.ceil(pixelCount / (bounds.width * cellSize));
  const getRowTop = (row) => geometry.top + row * cellSize;
  const bottom = bounds.top + bounds.height;

  const strips = [];
  let { top } = bounds;
  while (top < bottom) {
    const firstRow = Math.max(0, Math.floor((top - geometry.top) / cellSize));
    const endRow = firstRow + rowsPerStrip;
    const height = Math.min(bottom, getRowTop(endRow)) - top;
    strips.push({
      ...bounds,
      top,
      height,
      isLast: top + height === bottom,
      firstRow,
      rowOffset: getRowTop(firstRow) - top,
      cells: cells.subarray(firstRow * columnCount, endRow * columnCount)
    });
    top += height;
  }
  return strips;
}
