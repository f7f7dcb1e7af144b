// A cell shader is a function from a cell state to the tone index of each of the cell's pixels.
import { FULL_SPILL, UNLIT_SPILL_LOSS } from '../marquee/spill';
import { unpackCellState } from './cellStates';
import { INTENSITY_RESOLUTION } from './tones';

/** Within a stroke, two of the four dots around a corner are lit. */
const TYPICAL_SPILL = 0.5;
const DITHER_THRESHOLDS = [0.25, 0.75];

/** A smoothstep, for each spill from 0 to 255. */
const SPILL_CURVE = Array.from({ length: 256 }, (_, spill) => {
  const position = Math.min(1, spill / 255 / FULL_SPILL);
  return position * position * (3 - 2 * position);
});

/** Returns each pixel's rounding threshold. Dithering is a checkerboard. */
function listThresholds({ size }, isDithered) {
  return Array.from({ length: size * size }, (_, index) =>
    isDithered ? DITHER_THRESHOLDS[((index % size) + Math.floor(index / size)) % 2] : 0.5
  );
}

function scaleOpacities(opacityMap, factor) {
  return Array.from(opacityMap, (opacity) => (factor * opacity) / 255);
}

/** Returns, for each pixel row of a cell, the x of the pixels whose index `isIncluded`. */
function listColumnsByRow(size, isIncluded) {
  const coordinates = Array.from({ length: size }, (_, index) => index);
  return coordinates.map((y) => coordinates.filter((x) => isIncluded(y * size + x)));
}

/** Composites the unlit dot, spill, bloom and lit dot as the on-screen panel's shader does. */
function createPixelShader({ sprite, colors }, toneScale, isDithered) {
  const { rampStarts, glowStepCount, stepPositions } = toneScale;
  const { size } = sprite;
  const thresholds = listThresholds(sprite, isDithered);
  const coverage = scaleOpacities(sprite.coverage, 1);
  const bloom = scaleOpacities(sprite.bloom, colors.glow);
  const core = scaleOpacities(sprite.core, colors.glow);
  const spillOpacity = coverage.map(
    (opacity) => colors.glow * sprite.spillOpacity * (1 - UNLIT_SPILL_LOSS * opacity)
  );
  const glowRampStarts = coverage.map(
    (opacity) => rampStarts[Math.round(opacity * (rampStarts.length - 1))]
  );

  return function shadePixels(tones, columnsByRow, fields) {
    const [brightness, topLeft, bottomLeft, topRight, bottomRight] = fields;
    for (let y = 0; y < size; y++) {
      const leftSpill = 255 * (topLeft + ((bottomLeft - topLeft) * (y + 0.5)) / size);
      const rightSpill = 255 * (topRight + ((bottomRight - topRight) * (y + 0.5)) / size);
      const spillSlope = (rightSpill - leftSpill) / size;
      const columns = columnsByRow[y];
      for (let position = 0; position < columns.length; position++) {
        const x = columns[position];
        const index = y * size + x;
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

/** Shades a cell of an opaque export. */
export function createPanelShader(scene, toneScale, isDithered) {
  const { size, coverage } = scene.sprite;
  const shadePixels = createPixelShader(scene, toneScale, isDithered);
  const allColumns = listColumnsByRow(size, () => true);
  const uncoveredColumns = listColumnsByRow(size, (index) => coverage[index] < 255);
  const dotsByBrightness = new Map();

  function shadeWholeCell(fields) {
    return shadePixels(new Uint8Array(size * size), allColumns, fields);
  }

  return (state) => {
    const fields = unpackCellState(state);
    const [brightness] = fields;
    if (brightness === 0) return shadeWholeCell(fields);
    // A lit dot hides most of the spill, so its inside is shaded once per brightness.
    if (!dotsByBrightness.has(brightness)) {
      const spill = TYPICAL_SPILL * brightness;
      dotsByBrightness.set(brightness, shadeWholeCell([brightness, spill, spill, spill, spill]));
    }
    return shadePixels(dotsByBrightness.get(brightness).slice(), uncoveredColumns, fields);
  };
}

/** Shades the lit dot alone. Every other pixel gets the index after the last tone. */
export function createCutoutShader({ sprite, colors }, { tones, stepPositions }, isDithered) {
  const thresholds = listThresholds(sprite, isDithered);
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
