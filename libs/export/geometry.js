import { ASPECT_RATIOS } from '../../constants/export';
import { computePanelGrid, MIN_COLUMN_COUNT } from '../marquee/panelGrid';

/** H.264 needs even dimensions. */
export function computeExportSize({ width, aspect }) {
  return { width, height: 2 * Math.round(width / ASPECT_RATIOS[aspect] / 2) };
}

/**
 * Returns the image's `width` and `height`, and the dot grid centred in it at `left` and `top`.
 * `cellSize` is a whole number of pixels, so that equal cells have equal pixels.
 */
export function computeExportGeometry({ sign, patterns, width, aspect }) {
  const { height } = computeExportSize({ width, aspect });
  const panel = computePanelGrid(sign, {
    width,
    height,
    patterns,
    minColumnCount: MIN_COLUMN_COUNT
  });
  const exactCellSize = Math.min(width / panel.columnCount, height / panel.rowCount);
  const cellSize = Math.max(1, Math.floor(exactCellSize));

  const columnCount = Math.floor(width / cellSize);
  // Rows are added in pairs, which keeps the text centred.
  const rowCount = panel.rowCount + 2 * Math.floor((height / cellSize - panel.rowCount) / 2);
  return {
    width,
    height,
    cellSize,
    columnCount,
    rowCount,
    left: Math.floor((width - columnCount * cellSize) / 2),
    top: Math.floor((height - rowCount * cellSize) / 2)
  };
}
