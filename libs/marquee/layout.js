import { DEFAULT_SIGN_STYLE } from '../../constants/sign';
import { createBlink } from './blink';
import { getEffectiveDirection, isVerticalDirection } from './motion';
import { shapeText } from './shaping';
import { composeTextBlock, rasterizeTextBlock } from './textBlock';

/** The share of the panel's columns that is unlit before long text on the first frame. */
const START_MARGIN_RATIO = 0.06;
const START_MARGIN_ROW_COUNT = 1;
const MIN_REPEAT_GAP_COLUMNS = 12;
const MIN_REPEAT_GAP_ROWS = 4;

/** How the panel's window moves over the bitmap per step: against the motion of the text. */
const SCROLL_VECTORS = {
  none: { x: 0, y: 0 },
  left: { x: 1, y: 0 },
  right: { x: -1, y: 0 },
  up: { x: 0, y: 1 },
  down: { x: 0, y: -1 }
};

function getCenteredOffset(textLength, panelLength) {
  return Math.floor((panelLength - textLength) / 2);
}

/** Half a panel between repeats separates them clearly and never leaves the panel dark. */
function getNaturalLoopLength(textLength, panelLength, minGap) {
  return Math.max(panelLength, textLength + Math.max(minGap, Math.floor(panelLength / 2)));
}

function getStartColumn(textWidth, columnCount, textDirection) {
  if (textWidth <= columnCount) return getCenteredOffset(textWidth, columnCount);
  const margin = Math.floor(columnCount * START_MARGIN_RATIO);
  return textDirection === 'rtl' ? columnCount - margin - textWidth : margin;
}

function getStartRow(block, rowCount) {
  if (block.height <= rowCount) return getCenteredOffset(block.height, rowCount);
  return block.lines[0].height < rowCount ? START_MARGIN_ROW_COUNT : 0;
}

function layoutHorizontally(paragraphs, { columnCount, rowCount, minLoopLength }) {
  const block = composeTextBlock(paragraphs, Infinity);
  const naturalLength = getNaturalLoopLength(block.width, columnCount, MIN_REPEAT_GAP_COLUMNS);
  const loopLength = Math.max(minLoopLength, naturalLength);
  const bitmap = rasterizeTextBlock(block, {
    width: loopLength,
    height: rowCount,
    left: getStartColumn(block.width, columnCount, paragraphs[0].textDirection),
    top: getCenteredOffset(block.height, rowCount)
  });
  return { bitmap, loopLength, textLength: block.width };
}

function layoutVertically(paragraphs, { columnCount, rowCount, minLoopLength }) {
  const block = composeTextBlock(paragraphs, columnCount);
  const naturalLength = getNaturalLoopLength(block.height, rowCount, MIN_REPEAT_GAP_ROWS);
  const loopLength = Math.max(minLoopLength, naturalLength);
  const bitmap = rasterizeTextBlock(block, {
    width: columnCount,
    height: loopLength,
    left: getCenteredOffset(block.width, columnCount),
    top: getStartRow(block, rowCount)
  });
  return { bitmap, loopLength, textLength: block.height };
}

/**
 * Lays out `sign` for `computeFrame`. At `scrollOffset` 0 the panel shows the start of the text,
 * centred when it fits. `minLoopLength` lengthens the gap between repeats.
 *
 * The layout's `direction` is the effective one, or 'none' when the text is held still; held text
 * that does not fit the grid scrolls up instead of being clipped. `textLength` and `loopLength`
 * count columns, or rows when the text scrolls vertically.
 */
export function layoutSign(sign, { columnCount, rowCount, patterns = [], minLoopLength = 0 }) {
  const style = { ...DEFAULT_SIGN_STYLE, ...sign };
  const { paragraphs, missingCharacters } = shapeText(sign.lines, patterns);
  const scrollDirection = style.holdStill
    ? 'up'
    : getEffectiveDirection({ lines: paragraphs, direction: style.direction });
  const layoutText = isVerticalDirection(scrollDirection) ? layoutVertically : layoutHorizontally;
  const { bitmap, loopLength, textLength } = layoutText(paragraphs, {
    columnCount,
    rowCount,
    minLoopLength
  });
  const direction = style.holdStill && textLength <= rowCount ? 'none' : scrollDirection;

  return {
    columnCount,
    rowCount,
    direction,
    textLength,
    loopLength,
    missingCharacters,
    bitmap,
    scrollVector: SCROLL_VECTORS[direction],
    mirror: style.mirror,
    blink: createBlink(style.blink, { columnCount, rowCount })
  };
}
