// A panel spec holds everything that determines which dots of an on-screen panel are lit.
import { DEFAULT_SIGN_STYLE } from '../../constants/sign';
import { layoutSign } from './layout';
import { computePanelGrid } from './panelGrid';
import { formatPatternToken } from './patternTokens';

const MIN_THUMBNAIL_ROW_COUNT = 11;
/** In points. A thumbnail shows only the start of a text that would need smaller dots. */
const MIN_THUMBNAIL_DOT_SIZE = 3.4;

/**
 * Returns the spec as JSON, which serves as a cache key. `box` is `{ width, height }` with an
 * optional fixed `rowCount`, or `rowCount` and `columnCount`.
 */
export function serializePanelSpec({ sign, patterns = [], box }) {
  const { lines, direction, blink, textSize, mirror, holdStill } = {
    ...DEFAULT_SIGN_STYLE,
    ...sign
  };
  const isUsed = ({ name }) => lines.some((line) => line.includes(formatPatternToken(name)));
  return JSON.stringify({
    sign: { lines, direction, blink, textSize, mirror, holdStill },
    patterns: patterns.filter(isUsed),
    box
  });
}

function resolveGrid({ sign, patterns, box: { width, height, columnCount, rowCount } }) {
  if (!rowCount) return computePanelGrid(sign, { width, height, patterns });
  return { rowCount, columnCount: columnCount ?? Math.ceil((rowCount * width) / height) };
}

export function layoutPanel(spec) {
  return layoutSign(spec.sign, { ...resolveGrid(spec), patterns: spec.patterns });
}

/** Lays out a still picture: the whole text if it stays legible, otherwise its start on one line. */
export function layoutThumbnail({ sign, patterns, box }) {
  const wholeText = { ...sign, blink: 'none', holdStill: true };
  const { rowCount } = resolveGrid({ sign: wholeText, patterns, box });
  if (rowCount < MIN_THUMBNAIL_ROW_COUNT) {
    return layoutPanel({
      sign: wholeText,
      patterns,
      box: { ...box, rowCount: MIN_THUMBNAIL_ROW_COUNT }
    });
  }
  if (rowCount <= Math.max(MIN_THUMBNAIL_ROW_COUNT, box.height / MIN_THUMBNAIL_DOT_SIZE)) {
    return layoutPanel({ sign: wholeText, patterns, box });
  }
  const singleLine = { lines: [sign.lines.join(' ')], mirror: sign.mirror };
  return layoutPanel({ sign: singleLine, patterns, box });
}
