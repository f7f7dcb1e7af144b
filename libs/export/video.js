import { createCellPainter } from './cellPainter';
import { createPanelShader } from './cellShaders';
import { computeDotStates, computeStatesWithSpill, createChangeTracker } from './cellStates';
import { computeExportSize } from './geometry';
import { createScene } from './scene';
import { iterateFrameRuns } from './timeline';
import { computeToneColor, createToneScale } from './tones';

/** With the glow's three ramps, as many tones as a byte can index. */
const STEP_COUNTS = { glow: 44, edge: 60, core: 60, unlitEdge: 2 };
/** Every dot switches on and off in place, which motion compensation predicts badly. */
const BITS_PER_PIXEL = 0.15;
const MIN_BIT_RATE = 1500000;

/** Returns the settings of the H.264 encoder for an export. */
export function computeVideoSettings(options) {
  const { width, height } = computeExportSize(options);
  const bitRate = Math.max(MIN_BIT_RATE, Math.round(width * height * options.fps * BITS_PER_PIXEL));
  return { width, height, fps: options.fps, bitRate };
}

function createRgbaPalettes(scene, tones) {
  const createPalette = (litColor) => {
    const channels = tones.flatMap((tone) => [...computeToneColor(scene, tone, litColor), 255]);
    return new Uint32Array(Uint8Array.from(channels).buffer);
  };
  return scene.colors.columns.map(createPalette);
}

/**
 * Renders `{ sign, patterns, durationS, fps, width, aspect }` for a video encoder. Yields `{ bytes,
 * progress }` for every frame. `bytes` is always the same RGBA buffer, in which only the cells that
 * changed are redrawn. It is null after each row of an unfinished frame, so the caller can pause.
 * Without `hasSpill` the frames are those of a GIF, in true colour.
 */
export function* renderVideoFrames({ hasSpill = true, ...options }) {
  const scene = createScene(options);
  const { geometry } = scene;
  const { columnCount, rowCount } = geometry;
  const toneScale = createToneScale(scene, STEP_COUNTS);
  const columnPalettes = createRgbaPalettes(scene, toneScale.tones);
  const shadeCell = createPanelShader(scene, toneScale, false);
  const paintCells = createCellPainter(geometry, shadeCell, columnPalettes);
  const computeStates = hasSpill ? computeStatesWithSpill : computeDotStates;
  const skipUnchangedCells = createChangeTracker();

  const [[backgroundPixel]] = columnPalettes;
  const pixels = new Uint32Array(geometry.width * geometry.height).fill(backgroundPixel);
  const image = { pixels, left: 0, top: 0, width: geometry.width };
  const bytes = new Uint8Array(pixels.buffer);
  const frameCount = options.durationS * options.fps;

  for (const { frame, startIndex, endIndex } of iterateFrameRuns(scene.layout, options)) {
    const cells = skipUnchangedCells(computeStates(frame, geometry));
    for (let row = 0; row < rowCount; row++) {
      paintCells(image, cells.subarray(row * columnCount, (row + 1) * columnCount), row);
      yield { bytes: null, progress: startIndex / frameCount };
    }
    for (let index = startIndex; index < endIndex; index++) {
      yield { bytes, progress: (index + 1) / frameCount };
    }
  }
}
