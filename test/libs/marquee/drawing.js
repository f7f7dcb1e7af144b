import { computeFrame } from '../../../libs/marquee/frame';
import { layoutSign } from '../../../libs/marquee/layout';

/** Parses rows of `#` and `.` that are separated by whitespace. */
export function parseRows(drawing) {
  return drawing.trim().split(/\s+/);
}

/** Returns `frame` as rows of `#` and `.`. */
export function formatFrame(frame, columnCount) {
  const dots = Array.from(frame, (brightness) => (brightness > 0 ? '#' : '.')).join('');
  return dots.match(new RegExp(`.{${columnCount}}`, 'g'));
}

export function drawFrame(layout, { scrollOffset = 0 } = {}) {
  return formatFrame(computeFrame(layout, { scrollOffset, elapsedMs: 0 }), layout.columnCount);
}

export function cropRows(rows) {
  const isLit = (row) => row.includes('#');
  const left = Math.min(...rows.filter(isLit).map((row) => row.indexOf('#')));
  const right = Math.max(...rows.map((row) => row.lastIndexOf('#')));
  return rows
    .slice(rows.findIndex(isLit), rows.findLastIndex(isLit) + 1)
    .map((row) => row.slice(left, right + 1));
}

/** Draws `text` on a panel that is larger than it, cropped to its lit dots. */
export function drawText(text, patterns) {
  return cropRows(
    drawFrame(layoutSign({ lines: [text] }, { columnCount: 160, rowCount: 40, patterns }))
  );
}

export function countLitDots(rows) {
  return rows.join('').replaceAll('.', '').length;
}

export function createSolidPattern(name, width, height) {
  return { name, width, height, cells: '1'.repeat(width * height) };
}
