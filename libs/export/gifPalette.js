import { computeToneColor } from './tones';

export const TRANSPARENT_INDEX = 0;
export const WATERMARK_PLATE_INDEX = 1;
export const WATERMARK_TEXT_INDEX = 2;
/** The first tone, which follows the reserved colours. */
export const BACKGROUND_INDEX = 3;

const MAX_COLOR_COUNT = 256;
const RESERVED_COLORS = [
  [0, 0, 0],
  [38, 41, 50],
  [244, 245, 247]
];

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
  const palette = [...RESERVED_COLORS];
  const columnPalettes = columns.map(() =>
    new Uint8Array(tones.length + 1).fill(TRANSPARENT_INDEX)
  );
  const spareColorCount = MAX_COLOR_COUNT - palette.length - tones.length;
  const totalWeight = tones.reduce((sum, tone) => sum + getHueWeight(tone), 0);

  tones.forEach((tone, toneIndex) => {
    const bandCount = 1 + Math.floor((spareColorCount * getHueWeight(tone)) / totalWeight);
    let previousLitColor = null;
    columnPalettes.forEach((columnPalette, column) => {
      const litColor = columns[getBandColumn(column, columns.length, bandCount)];
      if (litColor !== previousLitColor) palette.push(computeToneColor(scene, tone, litColor));
      columnPalette[toneIndex] = palette.length - 1;
      previousLitColor = litColor;
    });
  });
  return { palette, columnPalettes };
}
