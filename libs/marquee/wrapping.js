export const GLYPH_GAP = 1;

// Kana and Han are written without spaces, so a line may break before any of them.
const UNSPACED_SCRIPT = /^[\u3041-\u30FA\u3400-\u9FFF]/;

/** Returns the width of `cells` in columns, without a gap after the last. */
export function measureCells(cells) {
  return cells.reduce((width, { glyph }) => width + GLYPH_GAP + glyph.length, -GLYPH_GAP);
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

function splitOverlongWord(word, maxWidth) {
  if (measureCells(word.cells) <= maxWidth) return [word];
  return word.cells.map((cell, index) => ({
    spaces: index === 0 ? word.spaces : [],
    cells: [cell]
  }));
}

/**
 * Breaks `cells` into lines of at most `maxWidth` columns, between words where possible and
 * between characters otherwise. Spaces at a break are dropped.
 */
export function wrapCells(cells, maxWidth) {
  if (measureCells(cells) <= maxWidth) return [cells];

  const lines = [];
  let lineWidth = 0;
  for (const word of splitWords(cells).flatMap((item) => splitOverlongWord(item, maxWidth))) {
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
