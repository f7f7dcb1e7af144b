/** The share of full brightness at which the spill reaches its full opacity. */
export const FULL_SPILL = 0.85;
/** An unlit dot loses this share of the spill, which keeps the gaps between letters dark. */
export const UNLIT_SPILL_LOSS = 0.5;

/**
 * Returns the mean brightness of the four dots around each cell corner of `frame`: a row-major map
 * of (`columnCount` + 1) × (`rowCount` + 1). Interpolated across the cells, it is the glow that a
 * lit dot casts on its neighbours.
 */
export function computeSpillMap(frame, { columnCount, rowCount }) {
  'worklet';
  const stride = columnCount + 1;
  const spillMap = new Uint8Array(stride * (rowCount + 1));
  const dotCount = frame.length;
  for (let index = 0; index < dotCount; index++) {
    if (frame[index] === 0) continue;
    const quarter = frame[index] >> 2;
    const topLeft = index + Math.floor(index / columnCount);
    spillMap[topLeft] += quarter;
    spillMap[topLeft + 1] += quarter;
    spillMap[topLeft + stride] += quarter;
    spillMap[topLeft + stride + 1] += quarter;
  }
  return spillMap;
}
