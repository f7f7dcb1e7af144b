import { EMOJI_GLYPHS } from '../../../constants/emojiGlyphs';
import { composeSymbolRow } from '../../../libs/signs/symbolRow';
import { cropRows, formatFrame, parseRows } from '../marquee/drawing';

function drawTile({ frame, columnCount, rowCount }, tileIndex) {
  const start = tileIndex * rowCount;
  return formatFrame(frame, columnCount).map((row) => row.slice(start, start + rowCount));
}

test('every symbol is whole in its own tile', () => {
  const row = composeSymbolRow(EMOJI_GLYPHS.map(({ character }) => character));

  const tiles = EMOJI_GLYPHS.map((_, tileIndex) => cropRows(drawTile(row, tileIndex)));

  expect(tiles).toEqual(EMOJI_GLYPHS.map(({ drawing }) => parseRows(drawing)));
});
