import { DEFAULT_SIGN_STYLE } from '../../constants/sign';
import { getEffectiveDirection, isVerticalDirection } from './motion';
import { shapeText } from './shaping';
import { composeTextBlock, measureTextHeight } from './textBlock';
import { measureCells, splitWords } from './wrapping';

const ROW_COUNTS = { small: 19, medium: 15, large: 11 };
/** Unlit rows or columns around the text, both sides together. */
const MARGIN = 2;
/** Large text shows at least 3 characters in a landscape box, and 4 in any other. */
const MIN_LANDSCAPE_COLUMN_COUNT = 19;
const MIN_PORTRAIT_COLUMN_COUNT = 25;
/** 16 characters, more than the widest pattern. A longer word is broken between characters. */
const MAX_WORD_COLUMN_COUNT = 97;

/** Returns the coarsest grid of near-square cells that has at least the given counts. */
function fitGrid(aspectRatio, minColumnCount, minRowCount) {
  const columnCount = Math.max(minColumnCount, Math.round(minRowCount * aspectRatio));
  const rowCount = Math.max(minRowCount, Math.round(minColumnCount / aspectRatio));
  return { columnCount, rowCount };
}

/** Returns the columns that wrapped text needs to keep its words whole. */
function countWrappingColumns(paragraphs, scale) {
  const words = paragraphs.flatMap(({ cells }) => splitWords(cells));
  const wordWidth = Math.max(...words.map(({ cells }) => measureCells(cells)));
  return Math.min(MAX_WORD_COLUMN_COUNT, Math.round((wordWidth + MARGIN) * scale));
}

function fitStillGrid(paragraphs, aspectRatio) {
  const countRequiredRows = (columnCount) => measureTextHeight(paragraphs, columnCount) + MARGIN;

  // Binary search: a wider grid has more rows, and its text has fewer lines.
  let low = countWrappingColumns(paragraphs, 1);
  let high = Math.ceil(countRequiredRows(low) * aspectRatio);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (countRequiredRows(middle) <= middle / aspectRatio) high = middle;
    else low = middle + 1;
  }

  const columnCount = Math.max(low, composeTextBlock(paragraphs, low).width + MARGIN);
  return fitGrid(aspectRatio, columnCount, countRequiredRows(columnCount));
}

/**
 * Returns the `{ columnCount, rowCount }` on which `sign` fills a box of `width` × `height`
 * without a clipped character.
 */
export function computePanelGrid(sign, { width, height, patterns = [] }) {
  const { direction, textSize, holdStill } = { ...DEFAULT_SIGN_STYLE, ...sign };
  const { paragraphs } = shapeText(sign.lines, patterns);
  const aspectRatio = width / height;
  if (holdStill) return fitStillGrid(paragraphs, aspectRatio);

  const scale = ROW_COUNTS[textSize] / ROW_COUNTS.large;
  const baseColumnCount = aspectRatio > 1 ? MIN_LANDSCAPE_COLUMN_COUNT : MIN_PORTRAIT_COLUMN_COUNT;
  const isVertical = isVerticalDirection(getEffectiveDirection({ lines: paragraphs, direction }));
  const wrappingColumnCount = isVertical ? countWrappingColumns(paragraphs, scale) : 0;
  const lineHeights = paragraphs.map((paragraph) => measureTextHeight([paragraph], Infinity));
  return fitGrid(
    aspectRatio,
    Math.max(Math.round(baseColumnCount * scale), wrappingColumnCount),
    Math.max(ROW_COUNTS[textSize], Math.max(...lineHeights) + MARGIN)
  );
}
