import tinycolor from 'tinycolor2';
import { COLORS } from '../../constants/theme';
import { formatHexColor } from '../color/colors';

const LIGHTNESS_STEP_PERCENT = 2;

/** Lightens `color`, keeping its hue, until it has a contrast of 4.5:1 on a card and so on black. */
export function getReadableColor(color) {
  const candidate = tinycolor(color);
  while (!tinycolor.isReadable(candidate, COLORS.surface)) {
    candidate.lighten(LIGHTNESS_STEP_PERCENT);
  }
  return formatHexColor(candidate);
}
