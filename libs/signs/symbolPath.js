const DOT_RADIUS = 0.44;

function formatDotPath(columnIndex, rowIndex) {
  const arc = `a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0`;
  const diameter = 2 * DOT_RADIUS;
  return `M${columnIndex} ${rowIndex + 0.5}${arc} ${diameter} 0${arc} ${-diameter} 0`;
}

/** Converts the `drawing` of one of EMOJI_GLYPHS to an SVG path with one unit per dot. */
export function createSymbolPath(drawing) {
  const rows = drawing.trim().split(/\s+/);
  const dotPaths = rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/#/g)].map(({ index }) => formatDotPath(index, rowIndex))
  );
  return { path: dotPaths.join(''), columnCount: rows[0].length, rowCount: rows.length };
}
