import tinycolor from 'tinycolor2';
import { GRADIENT_STOPS } from '../../constants/gradients';

/** WCAG's minimum contrast ratio for large text. */
const MIN_CONTRAST = 3;
const LIGHTNESS_STEP_PERCENT = 3;
const DARK_PANEL = { unlitTint: 'white', unlitTintPercent: 7, glow: 1 };
/** A white core and a bloom wash out dots on a light background, so `glow` is weaker there. */
const LIGHT_PANEL = { unlitTint: 'black', unlitTintPercent: 5, glow: 0.35 };

function hasContrast(color, background) {
  return tinycolor.readability(color, background) >= MIN_CONTRAST;
}

/** Keeps `color` on its own side of `background`, unless that side has too little range. */
function shouldLighten(color, background) {
  if (color.getLuminance() >= background.getLuminance()) return hasContrast('white', background);
  return !hasContrast('black', background);
}

function ensureContrast(color, background) {
  const step = shouldLighten(color, background) ? LIGHTNESS_STEP_PERCENT : -LIGHTNESS_STEP_PERCENT;
  const adjustedColor = color.clone();
  while (!hasContrast(adjustedColor, background)) adjustedColor.lighten(step);
  return adjustedColor;
}

function sampleGradient(stops, position) {
  const scaledPosition = position * (stops.length - 1);
  const stopIndex = Math.min(Math.floor(scaledPosition), stops.length - 2);
  return tinycolor.mix(stops[stopIndex], stops[stopIndex + 1], (scaledPosition - stopIndex) * 100);
}

function getRgbBytes(color) {
  const { r, g, b } = color.toRgb();
  return [r, g, b];
}

function computeColumnColors({ colorMode, color, gradient }, background, columnCount) {
  if (colorMode !== 'gradient' || !gradient) {
    return new Array(columnCount).fill(getRgbBytes(ensureContrast(tinycolor(color), background)));
  }
  const stops = GRADIENT_STOPS[gradient].map((stop) => tinycolor(stop));
  return Array.from({ length: columnCount }, (_, column) => {
    const position = column / Math.max(1, columnCount - 1);
    return getRgbBytes(ensureContrast(sampleGradient(stops, position), background));
  });
}

/**
 * Returns the colours of a panel as `[red, green, blue]` (0–255): `background`, `unlit`, and in
 * `columns` the lit colour of each column. `glow` (0–1) scales a sprite's core, bloom and spill.
 */
export function computePanelColors(sign, columnCount) {
  const background = tinycolor(sign.bgColor);
  const { unlitTint, unlitTintPercent, glow } = background.isDark() ? DARK_PANEL : LIGHT_PANEL;
  return {
    background: getRgbBytes(background),
    unlit: getRgbBytes(tinycolor.mix(background, unlitTint, unlitTintPercent)),
    columns: computeColumnColors(sign, background, columnCount),
    glow
  };
}
