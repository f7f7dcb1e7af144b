import { reorderCells } from './bidi';
import { CAPITAL_ROW_MASK } from './glyphs';
import { GLYPH_GAP, wrapCells } from './wrapping';

const LINE_GAP = 2;
const GAP_COLUMNS = new Array(GLYPH_GAP).fill(0);

export const MAX_BRIGHTNESS = 255;

function findHighestBit(mask) {
  return 31 - Math.clz32(mask);
}

function findLowestBit(mask) {
  return findHighestBit(mask & -mask);
}

/** A line is as tall as the capitals, plus the rows that its accents and descenders light. */
function measureLineRows(cells) {
  let rowMask = CAPITAL_ROW_MASK;
  for (const { glyph } of cells) {
    for (let index = 0; index < glyph.length; index++) rowMask |= glyph[index];
  }
  const topRow = findLowestBit(rowMask);
  return { topRow, height: findHighestBit(rowMask) - topRow + 1 };
}

/** Unlit columns at either end are left out, so that a line is centred on its lit dots. */
function composeLine(cells) {
  const columns = [];
  for (const { glyph } of cells) columns.push(...glyph, ...GAP_COLUMNS);
  return {
    ...measureLineRows(cells),
    columns: columns.slice(columns.findIndex(Boolean), columns.findLastIndex(Boolean) + 1)
  };
}

function sumLineHeights(lines) {
  return lines.reduce((height, line) => height + LINE_GAP + line.height, -LINE_GAP);
}

/** Returns the `height` that `composeTextBlock` would give, at a fraction of its cost. */
export function measureTextHeight(paragraphs, columnCount) {
  return sumLineHeights(
    paragraphs.flatMap(({ cells }) => wrapCells(cells, columnCount).map(measureLineRows))
  );
}

/** Wraps shaped `paragraphs` for a panel of `columnCount`. Returns `{ lines, width, height }`. */
export function composeTextBlock(paragraphs, columnCount) {
  const lines = paragraphs.flatMap(({ cells, textDirection }) =>
    wrapCells(cells, columnCount).map((lineCells) =>
      composeLine(reorderCells(lineCells, textDirection))
    )
  );
  return {
    lines,
    width: Math.max(...lines.map(({ columns }) => columns.length)),
    height: sumLineHeights(lines)
  };
}

function drawLine({ dots, width }, { columns, topRow }, left, top) {
  for (let index = 0; index < columns.length; index++) {
    let dotIndex = top * width + ((left + index + width) % width);
    for (let mask = columns[index] >> topRow; mask !== 0; mask >>= 1) {
      if (mask & 1) dots[dotIndex] = MAX_BRIGHTNESS;
      dotIndex += width;
    }
  }
}

/**
 * Returns a row-major bitmap of `width` × `height` with `block` at (`left`, `top`), each line
 * centred in the block. Columns left of 0 wrap around to the right edge.
 */
export function rasterizeTextBlock(block, { width, height, left, top }) {
  const bitmap = { width, height, dots: new Uint8Array(width * height) };
  let lineTop = top;
  for (const line of block.lines) {
    drawLine(bitmap, line, left + Math.floor((block.width - line.columns.length) / 2), lineTop);
    lineTop += line.height + LINE_GAP;
  }
  return bitmap;
}
