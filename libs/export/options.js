import tinycolor from 'tinycolor2';
import { FREE_EXPORT_OPTIONS, MAX_DURATION_S } from '../../constants/export';
import { SECOND_MS } from '../../constants/time';
import { BLINK_PERIOD_MS } from '../marquee/blink';
import { layoutSign } from '../marquee/layout';
import { getScrollRate } from '../marquee/motion';
import { computeExportGeometry } from './geometry';

const MIN_DEFAULT_DURATION_S = 3;

/** Returns the whole seconds in which the text scrolls by once, or 0 when it is held still. */
function computeLoopDurationS({ sign, patterns }, { columnCount, rowCount }) {
  const { direction, loopLength } = layoutSign(sign, { columnCount, rowCount, patterns });
  return direction === 'none' ? 0 : Math.ceil(loopLength / getScrollRate(sign.speed));
}

/** Whole blink periods keep a blinking sign at its own pace. */
function getDefaultDurationS(sign, loopDurationS) {
  const unitS = sign.blink === 'none' ? 1 : BLINK_PERIOD_MS / SECOND_MS;
  const unitCount = Math.ceil(Math.max(MIN_DEFAULT_DURATION_S, loopDurationS) / unitS);
  return Math.min(MAX_DURATION_S, unitCount * unitS);
}

/** Dots fade into the background as they blink, so a removed background must leave no tint. */
function neutralizeBackground(sign) {
  return { ...sign, bgColor: tinycolor(sign.bgColor).isDark() ? '#000000' : '#FFFFFF' };
}

/**
 * Applies the limits of the tier and the format to the user's `selection`. Returns the encoders'
 * `options`, their `geometry`, and the `loopDurationS` that the whole message takes.
 */
export function resolveExportOptions(selection, { sign, patterns, isPro }) {
  const allowed = { ...selection, ...(isPro ? {} : FREE_EXPORT_OPTIONS), sign, patterns };
  const geometry = computeExportGeometry(allowed);
  const loopDurationS = computeLoopDurationS(allowed, geometry);
  const transparent = allowed.transparent && allowed.format === 'gif';
  const options = {
    ...allowed,
    transparent,
    sign: transparent ? neutralizeBackground(sign) : sign,
    durationS: allowed.durationS ?? getDefaultDurationS(sign, loopDurationS)
  };
  return { options, geometry, loopDurationS };
}
