/** In pixels. A smaller cell needs fewer steps to look smooth, and each step costs bytes. */
const LARGE_CELL_SIZE = 32;
/** A gradient spends the palette on hues, so it has few steps and dithers those of a large cell. */
const SHADING = {
  solid: {
    small: { stepCounts: { glow: 6, edge: 4, core: 6, unlitEdge: 2 }, isDithered: false },
    large: { stepCounts: { glow: 9, edge: 4, core: 9, unlitEdge: 1 }, isDithered: false }
  },
  gradient: {
    small: { stepCounts: { glow: 4, edge: 3, core: 4, unlitEdge: 2 }, isDithered: false },
    large: { stepCounts: { glow: 3, edge: 4, core: 4, unlitEdge: 1 }, isDithered: true }
  }
};

/** A blinking dot fades through the same intensities as a dot's edge. */
const BLINK_EDGE_STEP_COUNTS = { solid: 9, gradient: 6 };

/** Returns the `stepCounts` of a GIF's tone scale, and whether it `isDithered`. */
export function selectShading({ colorMode, blink }, cellSize) {
  const shading = SHADING[colorMode][cellSize < LARGE_CELL_SIZE ? 'small' : 'large'];
  if (blink === 'none') return shading;
  return {
    ...shading,
    stepCounts: { ...shading.stepCounts, edge: BLINK_EDGE_STEP_COUNTS[colorMode] }
  };
}
