import { computeExportGeometry } from '../../../libs/export/geometry';
import { encodeGif } from '../../../libs/export/gif';
import { decodeGif } from '../../support/gifDecoder';
import { createSign } from '../../support/signs';

const MIN_LIT_CHANNEL = 128;

export function createOptions({ sign, ...overrides } = {}) {
  return {
    sign: createSign(sign),
    patterns: [],
    durationS: 1,
    fps: 10,
    width: 480,
    aspect: '4:1',
    ...overrides
  };
}

export function exportAndDecode(options) {
  return decodeGif(Buffer.concat(Array.from(encodeGif(options), ({ bytes }) => bytes)));
}

export function computeMeanDifference(first, second) {
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}

export function getPixel(rgba, width, x, y) {
  const offset = 4 * (y * width + x);
  return [...rgba.subarray(offset, offset + 4)];
}

/** Returns the RGBA pixel at the centre of each cell, as rows. */
export function readCellCenters(rgba, options) {
  const { width, left, top, cellSize, columnCount, rowCount } = computeExportGeometry(options);
  const getCenter = (start, index) => start + Math.floor((index + 0.5) * cellSize);
  return Array.from({ length: rowCount }, (_row, row) =>
    Array.from({ length: columnCount }, (_cell, column) =>
      getPixel(rgba, width, getCenter(left, column), getCenter(top, row))
    )
  );
}

/** Returns the dots of a picture as rows of `#` and `.`. */
export function readDots(rgba, options) {
  const isLit = ([red, green, blue]) => Math.max(red, green, blue) >= MIN_LIT_CHANNEL;
  return readCellCenters(rgba, options).map((row) =>
    row.map((pixel) => (isLit(pixel) ? '#' : '.')).join('')
  );
}

/** Returns the rows of `readDots` without the unlit area around the text, and its first `column`. */
export function readText(rgba, options) {
  const rows = readDots(rgba, options).filter((row) => row.includes('#'));
  const column = Math.min(...rows.map((row) => row.indexOf('#')));
  const endColumn = Math.max(...rows.map((row) => row.lastIndexOf('#'))) + 1;
  return { column, rows: rows.map((row) => row.slice(column, endColumn)) };
}
