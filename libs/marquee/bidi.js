import createBidi from 'bidi-js';
import { findGlyph } from './glyphs';

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const MAX_CODE_UNIT = 0xffff;

/** The object replacement character, which has no direction of its own. */
export const NEUTRAL_CHARACTER = '\uFFFC';

const bidi = createBidi();

/** bidi-js indexes UTF-16 code units, so each cell is represented by exactly one. */
function createBidiText(cells) {
  return cells
    .map(({ character }) =>
      character.codePointAt(0) > MAX_CODE_UNIT ? NEUTRAL_CHARACTER : character[0]
    )
    .join('');
}

/** Returns 'rtl' when the first of `cells` that has a direction is right-to-left, else 'ltr'. */
export function detectTextDirection(cells) {
  const text = createBidiText(cells);
  for (const character of text) {
    const bidiType = bidi.getBidiCharTypeName(character);
    if (bidiType === 'L') return 'ltr';
    if (bidiType === 'R' || bidiType === 'AL') return 'rtl';
  }
  return 'ltr';
}

/** Returns the `cells` of one line from left to right, with right-to-left brackets mirrored. */
export function reorderCells(cells, textDirection) {
  const text = createBidiText(cells);
  if (textDirection === 'ltr' && !RIGHT_TO_LEFT_CHARACTER.test(text)) return cells;

  const embedding = bidi.getEmbeddingLevels(text, textDirection);
  const mirroredCharacters = bidi.getMirroredCharactersMap(text, embedding.levels);
  return bidi.getReorderedIndices(text, embedding).map((index) => {
    const character = mirroredCharacters.get(index);
    const glyph = character && findGlyph(character);
    return glyph ? { character, glyph } : cells[index];
  });
}
