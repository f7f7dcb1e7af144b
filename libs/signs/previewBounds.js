/** Points of a portrait window for the status bar, the header and the message card. */
const PORTRAIT_RESERVED_HEIGHT = 220;
/** Further points of a portrait window for the controls, which the keyboard may cover. */
const CONTROLS_HEIGHT = 220;
/** Points of a landscape window for the header and the action bar. */
const LANDSCAPE_RESERVED_HEIGHT = 170;
const MIN_PREVIEW_HEIGHT = 48;

/**
 * Returns the `aspectRatio` and `maxWidth` of the editor's preview in a window of `width` ×
 * `height`. The ratio is that of the landscape Display, so both get the same dot grid. In portrait
 * the preview is above the message field, and shrinks to keep the field above the keyboard.
 */
export function computePreviewBounds({ width, height, keyboardHeight }) {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  const reservedHeight =
    width > height
      ? LANDSCAPE_RESERVED_HEIGHT
      : PORTRAIT_RESERVED_HEIGHT + Math.max(CONTROLS_HEIGHT, keyboardHeight);
  const maxHeight = Math.max(MIN_PREVIEW_HEIGHT, height - reservedHeight);
  return { aspectRatio, maxWidth: Math.round(maxHeight * aspectRatio) };
}
