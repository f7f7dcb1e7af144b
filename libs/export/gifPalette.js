import { computeToneColor } from './tones';

const COLOR_COUNT = 256;
/** Any odd stride visits every index. Consecutive indices collide in the LZW encoder's hash table. */
const INDEX_STRIDE = 37;

function getPaletteIndex(colorNumber) {
  return (colorNumber * INDEX_STRIDE) % COLOR_COUNT;
}

export const TRANSPARENT_INDEX = getPaletteIndex(0);
export const WATERMARK_PLATE_INDEX = getPaletteIndex(1);
export const WATERMARK_TEXT_INDEX = getPaletteIndex(2);
const RESERVED_COLOR_COUNT = 3;
/** The first tone. */
export const BACKGROUND_INDEX = getPaletteIndex(RESERVED_COLOR_COUNT);

const UNUSED_COLOR = [0, 0, 0];
const WATERMARK_PLATE_COLOR = [38, 41, 50];
const WATERMARK_TEXT_COLOR = [244, 245, 247];

/** A tone's claim on the palette: the hue of a faint glow is harder to see than that of a dot. */
function getHueWeight({ intensity }) {
  return Math.sqrt(Math.min(1, intensity));
}

/** Splits the columns into `bandCount` bands, and returns the middle of the band of `column`. */
function getBandColumn(column, columnCount, bandCount) {
  const bandWidth = Math.max(1, columnCount / bandCount);
  return Math.floor((Math.floor((column + 0.5) / bandWidth) + 0.5) * bandWidth);
}

/**
 * Returns the one `palette` of a GIF, and in `columnPalettes` each column's palette index for each
 * tone, followed by the transparent index. When a gradient has more colours than fit, a band of
 * neighbouring columns shares a tone's colour.
 */
export function createGifPalette(scene, tones) {
  const { columns } = scene.colors;
  const palette = new Array(COLOR_COUNT).fill(UNUSED_COLOR);
  palette[WATERMARK_PLATE_INDEX] = WATERMARK_PLATE_COLOR;
  palette[WATERMARK_TEXT_INDEX] = WATERMARK_TEXT_COLOR;
  const columnPalettes = columns.map(() =>
    new Uint8Array(tones.length + 1).fill(TRANSPARENT_INDEX)
  );
  const spareColorCount = COLOR_COUNT - RESERVED_COLOR_COUNT - tones.length;
  const totalWeight = tones.reduce((sum, tone) => sum + getHueWeight(tone), 0);

  let usedColorCount = RESERVED_COLOR_COUNT;
  tones.forEach((tone, toneIndex) => {
    const bandCount = 1 + Math.floor((spareColorCount * getHueWeight(tone)) / totalWeight);
    const indicesByLitColor = new Map();
    columnPalettes.forEach((columnPalette, column) => {
      const litColor = columns[getBandColumn(column, columns.length, bandCount)];
      if (!indicesByLitColor.has(litColor)) {
        const index = getPaletteIndex(usedColorCount++);
        palette[index] = computeToneColor(scene, tone, litColor);
        indicesByLitColor.set(litColor, index);
      }
      columnPalette[toneIndex] = indicesByLitColor.get(litColor);
    });
  });
  return { palette, columnPalettes };
}
