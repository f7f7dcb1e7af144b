// Metrics of DSEG7 Classic, in em. A digit is 1 em high, and '!' is a blank digit.
const DIGIT_WIDTH = 0.816;
const SEPARATOR_WIDTHS = { ':': 0.2, '.': 0 };

/** Returns the width of `text` in em. A space takes the width of a digit. */
export function measureSegmentText(text) {
  return [...text].reduce(
    (sum, character) => sum + (SEPARATOR_WIDTHS[character] ?? DIGIT_WIDTH),
    0
  );
}

/** Returns the two strings that draw `text`: its lit segments, and all segments behind them. */
export function getSegmentLayers(text) {
  return { litText: text.replaceAll(' ', '!'), unlitText: text.replace(/[^:.]/g, '8') };
}
