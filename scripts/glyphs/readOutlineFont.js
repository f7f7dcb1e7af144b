const fontkit = require('fontkit');

/** The outlines of a pixel font are axis-aligned, so their vertical edges determine the fill. */
function listVerticalEdges(commands) {
  const edges = [];
  let contourStart;
  let previousPoint;
  for (const { command, args } of commands) {
    const point = command === 'closePath' ? contourStart : args;
    if (command === 'moveTo') {
      contourStart = point;
    } else if (point[0] === previousPoint[0]) {
      edges.push({ x: point[0], startY: previousPoint[1], endY: point[1] });
    }
    previousPoint = point;
  }
  return edges;
}

function computeWindingNumber(edges, x, y) {
  return edges
    .filter((edge) => edge.x > x && (edge.startY - y) * (edge.endY - y) < 0)
    .reduce((sum, edge) => sum + Math.sign(edge.endY - edge.startY), 0);
}

/** Samples a pixel font of `pixelsPerEm` at its pixel centres. Returns glyphs like `readBdfFont`. */
function readOutlineFont(filePath, pixelsPerEm) {
  const font = fontkit.openSync(filePath);
  const pixelSize = font.unitsPerEm / pixelsPerEm;

  return font.characterSet.map((codePoint) => {
    const glyph = font.glyphForCodePoint(codePoint);
    const edges = listVerticalEdges(glyph.path.commands);
    const advance = glyph.advanceWidth / pixelSize;
    const dots = [];
    for (let x = 0; x < advance; x++) {
      for (let y = -pixelsPerEm; y < pixelsPerEm; y++) {
        const windingNumber = computeWindingNumber(
          edges,
          (x + 0.5) * pixelSize,
          (y + 0.5) * pixelSize
        );
        if (windingNumber !== 0) dots.push({ x, y });
      }
    }
    return { codePoint, advance, dots };
  });
}

module.exports = { readOutlineFont };
