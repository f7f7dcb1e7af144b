// Bounds are `{ left, top, width, height }` in pixels of the exported picture. An image is bounds
// with row-major `pixels`.

function combineBounds(first, second, selectStart, selectEnd) {
  const left = selectStart(first.left, second.left);
  const top = selectStart(first.top, second.top);
  return {
    left,
    top,
    width: selectEnd(first.left + first.width, second.left + second.width) - left,
    height: selectEnd(first.top + first.height, second.top + second.height) - top
  };
}

export function uniteBounds(first, second) {
  return combineBounds(first, second, Math.min, Math.max);
}

/** Returns null when the bounds do not overlap. */
export function intersectBounds(first, second) {
  const overlap = combineBounds(first, second, Math.max, Math.min);
  return overlap.width > 0 && overlap.height > 0 ? overlap : null;
}

/** Copies the pixels within `bounds` from the image `source` to the image `target`. */
export function copyPixels(source, target, { left, top, width, height }) {
  const getOffset = (image, y) => (y - image.top) * image.width + left - image.left;
  for (let y = top; y < top + height; y++) {
    const start = getOffset(source, y);
    target.pixels.set(source.pixels.subarray(start, start + width), getOffset(target, y));
  }
}
