import tinycolor from 'tinycolor2';
import { COLORS, LED_COLORS } from '../../constants/theme';

const PALETTE = Object.values(LED_COLORS);

/** Returns the palette colour after `color`, or the first one when `color` is not in the palette. */
export function getNextPaletteColor(color) {
  return PALETTE[(PALETTE.indexOf(color) + 1) % PALETTE.length];
}

/** Returns `text` as upper-case #RRGGBB, or null when it is not a colour. */
export function parseColor(text) {
  const color = tinycolor(text.normalize('NFKC'));
  return color.isValid() ? color.toHexString().toUpperCase() : null;
}

export function applyOpacity(color, opacity) {
  return tinycolor(color).setAlpha(opacity).toRgbString();
}

/** Returns black or white, whichever has more contrast with `backgroundColor`. */
export function getContrastingColor(backgroundColor) {
  return tinycolor.mostReadable(backgroundColor, [COLORS.panel, COLORS.white]).toHexString();
}
