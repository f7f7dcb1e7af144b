import { measureSegmentText } from '../text/segmentText';

// In em, where 1 em is the height of the main digits.
const GAP = 0.14;
const SMALL_DIGIT_SIZE = 0.38;
const PERIOD_SIZE = 0.2;
const CAPTION_SIZE = 0.125;
const ALERT_SIZE = 0.3;

const MIN_FONT_SIZE = 14;
const LINE_HEIGHT_RATIO = 1.25;
const WIDTH_FRACTION = 0.88;
const HEIGHT_FRACTION = 0.76;
/** A box with a lower width-to-height ratio shows one group of digits per line. */
const MIN_SINGLE_LINE_ASPECT_RATIO = 0.8;

function createFont(size) {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size));
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

/** Returns the size of the digits in em. `smallDigits` go below several lines, or beside one. */
function measureDigits(lines, smallDigits) {
  const width = Math.max(...lines.map(measureSegmentText));
  const height = lines.length * (1 + GAP) - GAP;
  if (!smallDigits) return { width, height };
  return lines.length > 1
    ? { width, height: height + GAP + SMALL_DIGIT_SIZE }
    : { width: width + GAP + measureSegmentText(smallDigits) * SMALL_DIGIT_SIZE, height };
}

/** Returns the lines of `digits` and the largest sizes, in points, at which a readout fits `box`. */
export function layoutReadout({ digits, smallDigits, caption, isAlert }, box) {
  const isStacked = box.width / box.height < MIN_SINGLE_LINE_ASPECT_RATIO;
  const lines = isStacked ? digits.split(':').map((group) => group.padStart(2)) : [digits];
  const { width, height } = measureDigits(lines, smallDigits);
  const captionSize = isAlert ? ALERT_SIZE : CAPTION_SIZE;
  const captionHeight = caption ? GAP + captionSize * LINE_HEIGHT_RATIO : 0;
  const digitSize = Math.floor(
    Math.min(
      (box.width * WIDTH_FRACTION) / width,
      (box.height * HEIGHT_FRACTION) / (height + captionHeight)
    )
  );

  return {
    isStacked,
    lines,
    digitSize,
    smallDigitSize: Math.floor(digitSize * SMALL_DIGIT_SIZE),
    gap: Math.floor(digitSize * GAP),
    periodFont: createFont(digitSize * PERIOD_SIZE),
    captionFont: createFont(digitSize * captionSize)
  };
}
