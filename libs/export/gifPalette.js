import { nearestColorIndex, quantize } from 'gifenc';
import { WATERMARK_COLORS } from '../../constants/export';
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

/** A tone's share of the palette: the hue of a faint glow is harder to see than that of a dot. */
function getHueWeight({ intensity }) {
  return Math.sqrt(Math.min(1, intensity));
}

/** Returns at most `hueCount` `hues` for the colours of `columns`, and each column's nearest. */
function selectHues(columns, hueCount) {
  const colors = [...new Set(columns)];
  const rgba = Uint8Array.from(colors.flatMap((color) => [...color, 255]));
  const hues = colors.length <= hueCount ? colors : quantize(rgba, hueCount);
  return { hues, hueIndices: columns.map((color) => nearestColorIndex(hues, color)) };
}

/**
 * Returns the one `palette` of a GIF, and in `columnPalettes` each column's palette index for each
 * tone, followed by the transparent index. When a gradient has more colours than fit, columns of
 * similar colours share a tone's entry.
 */
export function createGifPalette(scene, tones) {
  const { columns } = scene.colors;
  const palette = new Array(COLOR_COUNT).fill(UNUSED_COLOR);
  palette[WATERMARK_PLATE_INDEX] = WATERMARK_COLORS.plate;
  palette[WATERMARK_TEXT_INDEX] = WATERMARK_COLORS.text;
  const columnPalettes = columns.map(() =>
    new Uint8Array(tones.length + 1).fill(TRANSPARENT_INDEX)
  );
  const spareColorCount = COLOR_COUNT - RESERVED_COLOR_COUNT - tones.length;
  const totalWeight = tones.reduce((sum, tone) => sum + getHueWeight(tone), 0);
  const selectionsByHueCount = [];

  let usedColorCount = RESERVED_COLOR_COUNT;
  tones.forEach((tone, toneIndex) => {
    const hueCount = 1 + Math.floor((spareColorCount * getHueWeight(tone)) / totalWeight);
    selectionsByHueCount[hueCount] ??= selectHues(columns, hueCount);
    const { hues, hueIndices } = selectionsByHueCount[hueCount];
    hues.forEach((hue, hueIndex) => {
      palette[getPaletteIndex(usedColorCount + hueIndex)] = computeToneColor(scene, tone, hue);
    });
    hueIndices.forEach((hueIndex, column) => {
      columnPalettes[column][toneIndex] = getPaletteIndex(usedColorCount + hueIndex);
    });
    usedColorCount += hues.length;
  });
  return { palette, columnPalettes };
}
