import { DEFAULT_SIGN_STYLE } from '../../constants/sign';
import { getEffectiveDirection, isVerticalDirection } from './motion';
import { shapeText } from './shaping';
import { measureTextHeight } from './textBlock';
import { addSideMargins, measureCells, splitWords } from './wrapping';

const ROW_COUNTS = { small: 19, medium: 15, large: 11 };
/** Unlit rows above the text, and again below it. */
const SCROLLING_MARGIN_ROW_COUNT = 1;
const STILL_MARGIN_ROW_COUNT = 2;
/** Large text shows at least 4 characters, or 3 on a landscape screen, which is read from afar. */
export const MIN_COLUMN_COUNT = 25;
const MIN_LANDSCAPE_SCREEN_COLUMN_COUNT = 19;
/** In columns: 16 characters, more than the widest pattern. No longer word widens the grid. */
const MAX_WORD_WIDTH = 95;

/** Returns the coarsest grid of near-square cells that has at least the given counts. */
export function fitGrid(aspectRatio, minColumnCount, minRowCount) {
  const columnCount = Math.max(minColumnCount, Math.round(minRowCount * aspectRatio));
  const rowCount = Math.max(minRowCount, Math.round(minColumnCount / aspectRatio));
  return { columnCount, rowCount };
}

/** Returns the columns that wrapped text needs to keep its words whole. */
function countWrappingColumns(paragraphs, scale) {
  const words = paragraphs.flatMap(({ cells }) => splitWords(cells));
  const wordWidth = Math.max(...words.map(({ cells }) => measureCells(cells)));
  return addSideMargins(Math.min(MAX_WORD_WIDTH, Math.round(wordWidth * scale)));
}

function countStillRows(paragraphs, columnCount) {
  return measureTextHeight(paragraphs, columnCount) + 2 * STILL_MARGIN_ROW_COUNT;
}

/** Returns the coarsest grid that shows each of the shaped `paragraphs` on one line. */
export function fitUnwrappedGrid(paragraphs, aspectRatio) {
  const textWidth = Math.max(...paragraphs.map(({ cells }) => measureCells(cells)));
  return fitGrid(aspectRatio, addSideMargins(textWidth), countStillRows(paragraphs, Infinity));
}

/** Returns the coarsest grid that shows all of the shaped `paragraphs`, wrapped as needed. */
export function fitWrappedGrid(paragraphs, aspectRatio) {
  // Binary search: a wider grid has more rows, and its text has fewer lines.
  let low = countWrappingColumns(paragraphs, 1);
  let high = Math.ceil(countStillRows(paragraphs, low) * aspectRatio);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (countStillRows(paragraphs, middle) <= middle / aspectRatio) high = middle;
    else low = middle + 1;
  }
  return fitGrid(aspectRatio, low, countStillRows(paragraphs, low));
}

/**
 * Returns the `{ columnCount, rowCount }` on which `sign` fills a box of `width` × `height`
 * without a clipped character. `minColumnCount` applies to large text, and grows for smaller text.
 */
export function computePanelGrid(
  sign,
  {
    width,
    height,
    patterns = [],
    minColumnCount = width > height ? MIN_LANDSCAPE_SCREEN_COLUMN_COUNT : MIN_COLUMN_COUNT
  }
) {
  const { direction, textSize, holdStill } = { ...DEFAULT_SIGN_STYLE, ...sign };
  const { paragraphs } = shapeText(sign.lines, patterns);
  const aspectRatio = width / height;
  if (holdStill) return fitWrappedGrid(paragraphs, aspectRatio);

  const scale = ROW_COUNTS[textSize] / ROW_COUNTS.large;
  const isVertical = isVerticalDirection(getEffectiveDirection({ lines: paragraphs, direction }));
  const wrappingColumnCount = isVertical ? countWrappingColumns(paragraphs, scale) : 0;
  const lineHeights = paragraphs.map((paragraph) => measureTextHeight([paragraph], Infinity));
  return fitGrid(
    aspectRatio,
    Math.max(Math.round(minColumnCount * scale), wrappingColumnCount),
    Math.max(ROW_COUNTS[textSize], Math.max(...lineHeights) + 2 * SCROLLING_MARGIN_ROW_COUNT)
  );
}
