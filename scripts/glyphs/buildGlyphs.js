// Writes assets/glyphs/dotGlyphs.json. docs/led-panel.md describes the sources and the format.
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { readBdfFont } = require('./readBdfFont');
const { readOutlineFont } = require('./readOutlineFont');

const OUTPUT_PATH = path.join(__dirname, '../../assets/glyphs/dotGlyphs.json');
const GALMURI_PATH = require.resolve('galmuri/dist/Galmuri7.bdf');
const FUSION_PATH =
  require.resolve('@fontsource/fusion-pixel-8px-proportional-sc/files/fusion-pixel-8px-proportional-sc-latin-400-normal.woff2');
const FUSION_PIXELS_PER_EM = 8;

const ASCENT = 10;
const DESCENT = 2;
const CAPITAL_HEIGHT = 7;
const TALL_MARKER = '*';
const BITS_PER_DIGIT = 6;
const PAGE_SIZE = 32;
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

/** The zero of the X11 font differs from its O only in width. */
function createSlashedZero() {
  const rows = ['.###.', '#...#', '#..##', '#.#.#', '##..#', '#...#', '.###.'];
  const dots = rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/#/g)].map(({ index }) => ({ x: index, y: rows.length - 1 - rowIndex }))
  );
  return { codePoint: '0'.codePointAt(0), advance: rows[0].length + 1, dots };
}

/** Fusion Pixel draws Han one row below the baseline; this raises it level with the capitals. */
function readHanGlyphs() {
  return readOutlineFont(FUSION_PATH, FUSION_PIXELS_PER_EM)
    .filter(({ codePoint }) => /\p{Script=Han}/u.test(String.fromCodePoint(codePoint)))
    .map((glyph) => ({ ...glyph, dots: glyph.dots.map(({ x, y }) => ({ x, y: y + 1 })) }));
}

function isDrawable({ codePoint, dots }) {
  return (
    codePoint >= 0 &&
    /[\p{L}\p{N}\p{P}\p{S}]/u.test(String.fromCodePoint(codePoint)) &&
    dots.length > 0 &&
    dots.every(({ y }) => y >= -DESCENT && y < ASCENT)
  );
}

/**
 * Packs the dots column by column, top row first, into base-64 digits, low bit first. A column
 * spans the capitals' rows, or all rows in a glyph that starts with TALL_MARKER. The gap column is
 * left out.
 */
function encodeGlyph({ advance, dots }) {
  const left = Math.min(0, ...dots.map(({ x }) => x));
  const right = Math.max(advance - 1, ...dots.map(({ x }) => x + 1));
  const isTall = dots.some(({ y }) => y < 0 || y >= CAPITAL_HEIGHT);
  const [ascent, height] = isTall ? [ASCENT, ASCENT + DESCENT] : [CAPITAL_HEIGHT, CAPITAL_HEIGHT];
  const values = new Array(Math.ceil(((right - left) * height) / BITS_PER_DIGIT)).fill(0);
  for (const { x, y } of dots) {
    const bitIndex = (x - left) * height + (ascent - 1 - y);
    values[Math.floor(bitIndex / BITS_PER_DIGIT)] |= 1 << (bitIndex % BITS_PER_DIGIT);
  }
  return (isTall ? TALL_MARKER : '') + values.map((value) => DIGITS[value]).join('');
}

/** Where several of `glyphs` have the same code point, the first is kept. */
function encodePages(glyphs) {
  const pages = {};
  for (const glyph of glyphs) {
    const pageIndex = Math.floor(glyph.codePoint / PAGE_SIZE);
    pages[pageIndex] ??= [];
    pages[pageIndex][glyph.codePoint % PAGE_SIZE] ??= encodeGlyph(glyph);
  }
  return Object.fromEntries(Object.entries(pages).map(([index, page]) => [index, page.join(',')]));
}

const [fixedFontPath] = process.argv.slice(2);
if (!fixedFontPath) {
  console.error('Usage: node scripts/glyphs/buildGlyphs.js <path of 6x12.bdf>');
  process.exit(1);
}

const sourceGlyphs = [
  createSlashedZero(),
  ...readBdfFont(fixedFontPath),
  ...readHanGlyphs(),
  ...readBdfFont(GALMURI_PATH)
];
const glyphData = {
  ascent: ASCENT,
  descent: DESCENT,
  tallMarker: TALL_MARKER,
  pageSize: PAGE_SIZE,
  digits: DIGITS,
  pages: encodePages(sourceGlyphs.filter(isDrawable))
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(glyphData, null, 2)}\n`);
