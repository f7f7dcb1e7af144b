import tinycolor from 'tinycolor2';
import { COLOR_STOPS } from '../../constants/effects';
import { formatHexColor } from '../color/colors';

const MIX_PERCENTAGES = [25, 50, 75];

function createMixedStep(names, percentage) {
  const mix = tinycolor.mix(COLOR_STOPS[names[0]], COLOR_STOPS[names[1]], percentage);
  return { color: formatHexColor(mix), names };
}

/** The colour slider's values. `names` holds the step's stop, or the two that it lies between. */
export const COLOR_STEPS = Object.keys(COLOR_STOPS).flatMap((name, index, stopNames) => {
  const step = { color: COLOR_STOPS[name], names: [name] };
  const nextName = stopNames[index + 1];
  if (!nextName) return [step];
  return [step, ...MIX_PERCENTAGES.map((percent) => createMixedStep([name, nextName], percent))];
});

/** Returns the red, green and blue of `color`, each 0–1. */
export function getColorChannels(color) {
  const { r, g, b } = tinycolor(color).toRgb();
  return [r / 255, g / 255, b / 255];
}

/** Returns the index of the entry of COLOR_STEPS that is nearest to `color`. */
export function findColorStepIndex(color) {
  const channels = getColorChannels(color);
  const distances = COLOR_STEPS.map((step) =>
    Math.hypot(...getColorChannels(step.color).map((value, index) => value - channels[index]))
  );
  return distances.indexOf(Math.min(...distances));
}
