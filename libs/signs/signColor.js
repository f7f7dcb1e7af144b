import { getNextPaletteColor } from '../color/colors';

/** Returns the text colour of `sign`, or null when it uses a gradient. */
export function getSolidColor(sign) {
  return sign.colorMode === 'gradient' ? null : sign.color;
}

export function createSolidColorStyle(color) {
  return { colorMode: 'solid', color, gradient: null };
}

export function applyNextPaletteColor(sign) {
  return { ...sign, ...createSolidColorStyle(getNextPaletteColor(getSolidColor(sign))) };
}
