import tinycolor from 'tinycolor2';
import { COLORS, LED_COLORS } from '../../constants/theme';

const PALETTE = Object.values(LED_COLORS);

/** Returns the palette colour after `color`, or the first one when `color` is not in the palette. */
export function getNextPaletteColor(color) {
  return PALETTE[(PALETTE.indexOf(color) + 1) % PALETTE.length];
}

/** Returns the tinycolor instance `color` as upper-case #RRGGBB, the form that is stored. */
export function formatHexColor(color) {
  return color.toHexString().toUpperCase();
}

/** Returns `text` as upper-case #RRGGBB, or null when it is not a colour. */
export function parseColor(text) {
  const color = tinycolor(text.normalize('NFKC'));
  return color.isValid() ? formatHexColor(color) : null;
}

export function applyOpacity(color, opacity) {
  return tinycolor(color).setAlpha(opacity).toRgbString();
}

/** Returns black or white, whichever has more contrast with `backgroundColor`. */
export function getContrastingColor(backgroundColor) {
  return tinycolor.mostReadable(backgroundColor, [COLORS.panel, COLORS.white]).toHexString();
}
