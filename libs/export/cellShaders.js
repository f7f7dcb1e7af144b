// A cell shader is a function from a cell state to the tone index of each of the cell's pixels.
import { unpackCellState } from './cellStates';
import { INTENSITY_RESOLUTION } from './tones';

const FULL_SPILL = 0.85;
const UNLIT_SPILL_LOSS = 0.5;
/** Rounding thresholds of the two squares of a checkerboard. */
const DITHER_THRESHOLDS = [0.25, 0.75];

/** A smoothstep, for each spill from 0 to 255. */
const SPILL_CURVE = Array.from({ length: 256 }, (_, spill) => {
  const position = Math.min(1, spill / 255 / FULL_SPILL);
  return position * position * (3 - 2 * position);
});

function listThresholds(size, isDithered) {
  if (!isDithered) return new Array(size * size).fill(0.5);
  return Array.from({ length: size * size }, (_, index) => {
    const [x, y] = [index % size, Math.floor(index / size)];
    return DITHER_THRESHOLDS[(x + y) % 2];
  });
}

function scaleOpacities(opacityMap, factor) {
  return Array.from(opacityMap, (opacity) => (factor * opacity) / 255);
}

/** Composites the unlit dot, spill, bloom and lit dot as the on-screen panel's shader does. */
export function createPanelShader({ sprite, colors }, toneScale, isDithered) {
  const { rampStarts, glowStepCount, stepPositions } = toneScale;
  const { size } = sprite;
  const thresholds = listThresholds(size, isDithered);
  const coverage = scaleOpacities(sprite.coverage, 1);
  const bloom = scaleOpacities(sprite.bloom, colors.glow);
  const core = scaleOpacities(sprite.core, colors.glow);
  const spillOpacity = coverage.map(
    (opacity) => colors.glow * sprite.spillOpacity * (1 - UNLIT_SPILL_LOSS * opacity)
  );
  const glowRampStarts = coverage.map(
    (opacity) => rampStarts[Math.round(opacity * (rampStarts.length - 1))]
  );

  return (state) => {
    const [brightness, topLeft, topRight, bottomLeft, bottomRight] = unpackCellState(state);
    const tones = new Uint8Array(size * size);
    for (let y = 0, index = 0; y < size; y++) {
      const leftSpill = 255 * (topLeft + ((bottomLeft - topLeft) * (y + 0.5)) / size);
      const rightSpill = 255 * (topRight + ((bottomRight - topRight) * (y + 0.5)) / size);
      const spillSlope = (rightSpill - leftSpill) / size;
      for (let x = 0; x < size; x++, index++) {
        const spill = spillOpacity[index] * SPILL_CURVE[(leftSpill + spillSlope * (x + 0.5)) | 0];
        const dot = coverage[index] * brightness;
        const light = 1 - (1 - spill) * (1 - bloom[index] * brightness) * (1 - dot);
        const intensity = light + dot * core[index];
        const step =
          (stepPositions[(intensity * INTENSITY_RESOLUTION) | 0] + thresholds[index]) | 0;
        tones[index] = step <= glowStepCount ? glowRampStarts[index] + step : step;
      }
    }
    return tones;
  };
}

/** Shades the lit dot alone. Every other pixel gets the index after the last tone. */
export function createCutoutShader({ sprite, colors }, { tones, stepPositions }, isDithered) {
  const thresholds = listThresholds(sprite.size, isDithered);
  const core = scaleOpacities(sprite.core, colors.glow);
  // Relative to the peak, so that a dot of a few pixels does not vanish.
  const minCoverage = sprite.coverage.reduce((max, opacity) => Math.max(max, opacity)) / 2;

  return (state) => {
    const [brightness] = unpackCellState(state);
    return sprite.coverage.map((opacity, index) => {
      if (opacity < minCoverage) return tones.length;
      const intensity = brightness * (1 + core[index]);
      return stepPositions[(intensity * INTENSITY_RESOLUTION) | 0] + thresholds[index];
    });
  };
}
