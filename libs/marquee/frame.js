import { applyBlink } from './blink';

function wrapIndex(index, length) {
  'worklet';
  return ((index % length) + length) % length;
}

/**
 * Returns the brightness (0–255) of each dot of the panel, row-major. `scrollOffset` counts
 * columns, or rows when the text scrolls vertically, and is rounded down to a whole step.
 */
export function computeFrame(layout, { scrollOffset, elapsedMs }) {
  'worklet';
  const { columnCount, rowCount, bitmap, scrollVector } = layout;
  const step = Math.floor(scrollOffset);
  const left = wrapIndex(step * scrollVector.x, bitmap.width);
  const top = wrapIndex(step * scrollVector.y, bitmap.height);
  // The panel is a window on the bitmap; past the bitmap's right edge it continues at column 0.
  const headLength = Math.min(columnCount, bitmap.width - left);
  const tailLength = columnCount - headLength;

  const frame = new Uint8Array(columnCount * rowCount);
  for (let row = 0; row < rowCount; row++) {
    const source = ((top + row) % bitmap.height) * bitmap.width;
    const target = row * columnCount;
    frame.set(bitmap.dots.subarray(source + left, source + left + headLength), target);
    if (tailLength > 0)
      frame.set(bitmap.dots.subarray(source, source + tailLength), target + headLength);
    if (layout.mirror) frame.subarray(target, target + columnCount).reverse();
  }
  if (layout.blink) applyBlink(frame, layout.blink, elapsedMs);
  return frame;
}
