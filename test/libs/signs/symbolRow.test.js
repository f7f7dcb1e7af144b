import { EMOJI_GLYPHS } from '../../../constants/emojiGlyphs';
import { composeSymbolRow } from '../../../libs/signs/symbolRow';
import { cropRows, parseRows } from '../marquee/drawing';

function drawTile({ frame, columnCount, rowCount }, tileIndex) {
  const dots = Array.from(frame, (brightness) => (brightness > 0 ? '#' : '.')).join('');
  return Array.from({ length: rowCount }, (_, row) => {
    const start = row * columnCount + tileIndex * rowCount;
    return dots.slice(start, start + rowCount);
  });
}

test('every symbol is whole in its own tile', () => {
  const row = composeSymbolRow(EMOJI_GLYPHS.map(({ character }) => character));

  const tiles = EMOJI_GLYPHS.map((_, tileIndex) => cropRows(drawTile(row, tileIndex)));

  expect(tiles).toEqual(EMOJI_GLYPHS.map(({ drawing }) => parseRows(drawing)));
});
