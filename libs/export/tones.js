// A tone is a pixel's colour with the column's colour left open. Its `intensity` runs from 0 (no
// light) through 1 (the lit colour) to 2 (the core colour), over a base that `unlitShare` mixes
// from the background and the unlit dot's colour.

/** The brightest glow between dots. Above it, the light hides the unlit dot beneath. */
const GLOW_INTENSITY = 0.2;

/** Entries of `stepPositions` per unit of intensity. */
export const INTENSITY_RESOLUTION = 256;

function listSteps(start, end, stepCount) {
  if (start === end) return [];
  const stepSize = (end - start) / stepCount;
  return Array.from({ length: stepCount }, (_, index) => start + (index + 1) * stepSize);
}

/** Returns the fractional index of `intensity` in the ascending list `intensities`. */
function findStepPosition(intensities, intensity) {
  const next = intensities.findIndex((candidate) => candidate > intensity);
  if (next === -1) return intensities.length - 1;
  return next - (intensities[next] - intensity) / (intensities[next] - intensities[next - 1]);
}

/**
 * Returns the `tones` of a scene, one ramp of intensities per unlit share. `stepCounts` divides the
 * `glow` between dots, a lit dot's `edge` and `core`, and the `unlitEdge`. A tone's index is the
 * ramp's entry in `rampStarts` plus a step; all ramps but the first end at step `glowStepCount`.
 */
export function createToneScale({ sprite, colors }, stepCounts) {
  const maxCore = sprite.core.reduce((max, opacity) => Math.max(max, opacity)) / 255;
  const glowIntensities = [0, ...listSteps(0, GLOW_INTENSITY, stepCounts.glow)];
  const intensities = [
    ...glowIntensities,
    // Squares put more steps into the bloom, where they are easier to see.
    ...listSteps(Math.sqrt(GLOW_INTENSITY), 1, stepCounts.edge).map((root) => root * root),
    ...listSteps(1, 1 + colors.glow * maxCore, stepCounts.core)
  ];
  const unlitShares = [0, ...listSteps(0, 1, stepCounts.unlitEdge)];
  const ramps = unlitShares.map((unlitShare) =>
    (unlitShare === 0 ? intensities : glowIntensities).map((intensity) => ({
      unlitShare,
      intensity
    }))
  );
  const tones = ramps.flat();

  return {
    tones,
    rampStarts: ramps.map(([firstTone]) => tones.indexOf(firstTone)),
    glowStepCount: stepCounts.glow,
    stepPositions: Array.from({ length: 2 * INTENSITY_RESOLUTION + 1 }, (_, index) =>
      findStepPosition(intensities, index / INTENSITY_RESOLUTION)
    )
  };
}

function mixColors(from, to, share) {
  return from.map((channel, index) => Math.round(channel + (to[index] - channel) * share));
}

/** Returns the `[red, green, blue]` of a tone in a column whose lit colour is `litColor`. */
export function computeToneColor({ sprite, colors }, { unlitShare, intensity }, litColor) {
  if (intensity > 1) return mixColors(litColor, sprite.coreColor, intensity - 1);
  return mixColors(mixColors(colors.background, colors.unlit, unlitShare), litColor, intensity);
}
