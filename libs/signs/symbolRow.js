import { computeFrame } from '../marquee/frame';
import { layoutSign } from '../marquee/layout';

/** Dots along each side of a tile: the width of the widest symbol. */
const TILE_DOT_COUNT = 13;
const TILE_GRID = { columnCount: TILE_DOT_COUNT, rowCount: TILE_DOT_COUNT };

/** Returns `{ frame, columnCount, rowCount }` with each of `characters` centred in a square tile. */
export function composeSymbolRow(characters) {
  const columnCount = characters.length * TILE_DOT_COUNT;
  const frame = new Uint8Array(columnCount * TILE_DOT_COUNT);
  characters.forEach((character, tileIndex) => {
    const layout = layoutSign({ lines: [character] }, TILE_GRID);
    const tile = computeFrame(layout, { scrollOffset: 0, elapsedMs: 0 });
    for (let row = 0; row < TILE_DOT_COUNT; row++) {
      const dots = tile.subarray(row * TILE_DOT_COUNT, (row + 1) * TILE_DOT_COUNT);
      frame.set(dots, row * columnCount + tileIndex * TILE_DOT_COUNT);
    }
  });
  return { frame, columnCount, rowCount: TILE_DOT_COUNT };
}
