import { createLruCache } from '../marquee/lruCache';
import { SKIPPED_CELL } from './cellStates';

const TILE_CACHE_BYTES = 4 * 2 ** 20;
/** The approximate size of a typed array view. */
const VIEW_BYTES = 100;

function createTileCache(tileBytes) {
  return createLruCache(Math.ceil(TILE_CACHE_BYTES / tileBytes));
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
  const tileRowBytes = cellSize * PixelArray.BYTES_PER_ELEMENT + VIEW_BYTES;
  const toneTiles = createTileCache(cellSize * cellSize + VIEW_BYTES);
  const pixelTiles = createTileCache(cellSize * tileRowBytes);
  // Columns of the same colour share their tiles.
  const paletteTexts = columnPalettes.map(String);
  const paletteIds = paletteTexts.map((text) => paletteTexts.indexOf(text));

  function createTileRows(state, palette) {
    const tones = toneTiles.getOrCreate(state, () => shadeCell(state));
    const pixelCount = tones.length;
    const tile = new PixelArray(pixelCount);
    for (let index = 0; index < pixelCount; index++) tile[index] = palette[tones[index]];
    const rows = [];
    for (let start = 0; start < pixelCount; start += cellSize) {
      rows.push(tile.subarray(start, start + cellSize));
    }
    return rows;
  }

  return function paintCells({ pixels, left, top, width }, cells, firstRow) {
    cells.forEach((state, index) => {
      if (state === SKIPPED_CELL) return;
      const column = index % columnCount;
      const row = firstRow + Math.floor(index / columnCount);
      const tileRows = pixelTiles.getOrCreate(state * columnCount + paletteIds[column], () =>
        createTileRows(state, columnPalettes[column])
      );
      const cellLeft = geometry.left + column * cellSize - left;
      const cellTop = geometry.top + row * cellSize - top;
      for (let y = 0; y < cellSize; y++) pixels.set(tileRows[y], (cellTop + y) * width + cellLeft);
    });
  };
}
