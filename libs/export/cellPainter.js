import { SKIPPED_CELL } from './cellStates';

/** Enough for the RGBA tiles of a gradient that is 1080 pixels wide. */
const TILE_CACHE_BYTES = 8 * 2 ** 20;
/** The approximate size of a typed array view. */
const VIEW_BYTES = 100;

/** Empties a full `cache`: tracking the order of use would take longer than painting a tile. */
function storeTile(cache, key, tile, tileBytes) {
  if (cache.size * tileBytes > TILE_CACHE_BYTES) cache.clear();
  cache.set(key, tile);
  return tile;
}

function mapTones(tones, palette) {
  const pixelCount = tones.length;
  const pixels = new palette.constructor(pixelCount);
  for (let index = 0; index < pixelCount; index++) pixels[index] = palette[tones[index]];
  return pixels;
}

/**
 * Returns `paintCells(image, cells, firstRow)`, which copies a cached tile into `image` for each of
 * the cell states `cells`, whole grid rows from `firstRow` on. `image` is `{ pixels, left, top,
 * width }`. `columnPalettes[column][tone]` is a pixel value, in the same array type as `pixels`:
 * Uint8Array for palette indices, Uint32Array for RGBA.
 */
export function createCellPainter(geometry, shadeCell, columnPalettes) {
  const { cellSize, columnCount } = geometry;
  const PixelArray = columnPalettes[0].constructor;
  const pixelCount = cellSize * cellSize;
  const toneTileBytes = pixelCount + VIEW_BYTES;
  const pixelTileBytes = pixelCount * PixelArray.BYTES_PER_ELEMENT + cellSize * VIEW_BYTES;
  const toneTiles = new Map();
  const pixelTiles = new Map();
  // Columns of the same colour share their tiles.
  const paletteTexts = columnPalettes.map(String);
  const paletteIds = paletteTexts.map((text) => paletteTexts.indexOf(text));

  function createTileRows(state, palette) {
    const tones =
      toneTiles.get(state) ?? storeTile(toneTiles, state, shadeCell(state), toneTileBytes);
    const tile = mapTones(tones, palette);
    const rows = [];
    for (let start = 0; start < pixelCount; start += cellSize) {
      rows.push(tile.subarray(start, start + cellSize));
    }
    return rows;
  }

  function getTileRows(state, column) {
    const key = state * columnCount + paletteIds[column];
    return (
      pixelTiles.get(key) ??
      storeTile(pixelTiles, key, createTileRows(state, columnPalettes[column]), pixelTileBytes)
    );
  }

  return function paintCells({ pixels, left, top, width }, cells, firstRow) {
    for (let row = firstRow, index = 0; index < cells.length; row++) {
      const rowOffset = (geometry.top + row * cellSize - top) * width + geometry.left - left;
      for (let column = 0; column < columnCount; column++, index++) {
        if (cells[index] === SKIPPED_CELL) continue;
        const tileRows = getTileRows(cells[index], column);
        const cellOffset = rowOffset + column * cellSize;
        for (let y = 0; y < cellSize; y++) pixels.set(tileRows[y], cellOffset + y * width);
      }
    }
  };
}
