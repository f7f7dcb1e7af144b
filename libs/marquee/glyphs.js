// A glyph is an array of columns. A column is a bit mask of its lit rows, bit 0 being the top row
// of a line box that is tall enough for a 16-row pattern centred on the capitals.
import glyphData from '../../assets/glyphs/dotGlyphs.json';
import { EMOJI_GLYPHS } from '../../constants/emojiGlyphs';

const CAPITAL_TOP_ROW = 5;
const CAPITAL_HEIGHT = 7;
const BITS_PER_DIGIT = 6;
const FONT_TOP_ROW = CAPITAL_TOP_ROW + CAPITAL_HEIGHT - glyphData.ascent;

export const CAPITAL_ROW_MASK = (2 ** CAPITAL_HEIGHT - 1) << CAPITAL_TOP_ROW;
export const BLANK_GLYPH = [0, 0, 0, 0, 0];

const emojiDrawings = new Map(
  EMOJI_GLYPHS.flatMap(({ character, aliases = [], drawing }) =>
    [character, ...aliases].map((emoji) => [emoji.codePointAt(0), drawing])
  )
);
const glyphCache = new Map();

/** Converts a DotPattern to a glyph that is centred vertically on the capitals. */
export function createPatternGlyph({ width, height, cells }) {
  const topRow = CAPITAL_TOP_ROW + Math.floor((CAPITAL_HEIGHT - height) / 2);
  const columns = new Array(width).fill(0);
  for (let index = 0; index < cells.length; index++) {
    if (cells[index] === '1') columns[index % width] |= 1 << (topRow + Math.floor(index / width));
  }
  return columns;
}

function parseDrawing(drawing) {
  const rows = drawing.trim().split(/\s+/);
  const cells = rows.join('').replace(/#/g, '1').replace(/\./g, '0');
  return createPatternGlyph({ width: rows[0].length, height: rows.length, cells });
}

/** Reads columns of `height` bits from the base-64 digits `encoded`, low bit first. */
function unpackColumns(encoded, topRow, height) {
  const columns = [];
  let bits = 0;
  let bitCount = 0;
  for (const digit of encoded) {
    bits |= glyphData.digits.indexOf(digit) << bitCount;
    bitCount += BITS_PER_DIGIT;
    if (bitCount < height) continue;
    columns.push((bits & ((1 << height) - 1)) << topRow);
    bits >>= height;
    bitCount -= height;
  }
  return columns;
}

function decodeFontGlyph(codePoint) {
  const { pages, pageSize, ascent, descent, tallMarker } = glyphData;
  const encoded = pages[Math.floor(codePoint / pageSize)]?.split(',')[codePoint % pageSize];
  if (!encoded) return null;
  return encoded.startsWith(tallMarker)
    ? unpackColumns(encoded.slice(1), FONT_TOP_ROW, ascent + descent)
    : unpackColumns(encoded, CAPITAL_TOP_ROW, CAPITAL_HEIGHT);
}

function findCodePointGlyph(codePoint) {
  if (!glyphCache.has(codePoint)) {
    const drawing = emojiDrawings.get(codePoint);
    glyphCache.set(codePoint, drawing ? parseDrawing(drawing) : decodeFontGlyph(codePoint));
  }
  return glyphCache.get(codePoint);
}

/**
 * Returns the glyph of one user-perceived `character` in NFC, or null. Only its first code point
 * is drawn, which drops variation selectors, skin tones and joined emoji. A styled letter such as
 * U+1D400 falls back to its plain form.
 */
export function findGlyph(character) {
  return (
    findCodePointGlyph(character.codePointAt(0)) ??
    findCodePointGlyph(character.normalize('NFKC').codePointAt(0))
  );
}
