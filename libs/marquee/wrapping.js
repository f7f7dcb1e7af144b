export const GLYPH_GAP = 1;
/** The margin on each side of wrapped text, relative to its width. It clears a phone's notch. */
const SIDE_MARGIN_RATIO = 0.065;

// Kana and Han are written without spaces, so a line may break before any of them.
const UNSPACED_SCRIPT = /^[\u3041-\u30FA\u3400-\u9FFF]/;

/** Returns the width of `cells` in columns, without a gap after the last. */
export function measureCells(cells) {
  return cells.reduce((width, { glyph }) => width + GLYPH_GAP + glyph.length, -GLYPH_GAP);
}

/** Returns the column count of a panel that holds `textWidth` columns between its margins. */
export function addSideMargins(textWidth) {
  return textWidth + 2 * Math.ceil(textWidth * SIDE_MARGIN_RATIO);
}

/** Splits `cells` at each line break opportunity. `spaces` are the cells before the word. */
export function splitWords(cells) {
  const words = [{ spaces: [], cells: [] }];
  for (const cell of cells) {
    const isSpace = cell.character === ' ';
    const canBreak = isSpace || UNSPACED_SCRIPT.test(cell.character);
    if (canBreak && words.at(-1).cells.length > 0) words.push({ spaces: [], cells: [] });
    words.at(-1)[isSpace ? 'spaces' : 'cells'].push(cell);
  }
  return words;
}

function splitOverlongWord(word, columnCount) {
  if (measureCells(word.cells) <= columnCount) return [word];
  return word.cells.map((cell, index) => ({
    spaces: index === 0 ? word.spaces : [],
    cells: [cell]
  }));
}

/**
 * Breaks `cells` between words into lines that leave side margins on a panel of `columnCount`. A
 * single word may extend into the margins, and is broken between characters only when it exceeds
 * `columnCount`. Spaces at a break are dropped.
 */
export function wrapCells(cells, columnCount) {
  const maxWidth = columnCount / (1 + 2 * SIDE_MARGIN_RATIO);
  if (measureCells(cells) <= maxWidth) return [cells];

  const lines = [];
  let lineWidth = 0;
  for (const word of splitWords(cells).flatMap((item) => splitOverlongWord(item, columnCount))) {
    const spacedWord = [...word.spaces, ...word.cells];
    lineWidth += GLYPH_GAP + measureCells(spacedWord);
    if (lines.length > 0 && lineWidth <= maxWidth) {
      lines.at(-1).push(...spacedWord);
    } else {
      lines.push(word.cells);
      lineWidth = measureCells(word.cells);
    }
  }
  return lines;
}
