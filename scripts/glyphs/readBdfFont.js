const { readFileSync } = require('node:fs');

function readNumbers(record, keyword) {
  return record
    .match(new RegExp(`^${keyword} (.+)$`, 'm'))[1]
    .split(' ')
    .map(Number);
}

function parseGlyph(record) {
  const [width, height, left, bottom] = readNumbers(record, 'BBX');
  const hexRows = record.split(/^BITMAP\s+/m)[1].split(/\s+/, height);
  const dots = hexRows.flatMap((hexRow, rowIndex) => {
    const bits = parseInt(hexRow, 16)
      .toString(2)
      .padStart(hexRow.length * 4, '0');
    const y = bottom + height - 1 - rowIndex;
    return [...bits.slice(0, width)].flatMap((bit, x) => (bit === '1' ? [{ x: left + x, y }] : []));
  });
  return {
    codePoint: readNumbers(record, 'ENCODING')[0],
    advance: readNumbers(record, 'DWIDTH')[0],
    dots
  };
}

/** Returns `{ codePoint, advance, dots }` per glyph. A dot's `y` counts up from the baseline. */
function readBdfFont(filePath) {
  return readFileSync(filePath, 'utf8')
    .split(/^STARTCHAR/m)
    .slice(1)
    .map(parseGlyph);
}

module.exports = { readBdfFont };
