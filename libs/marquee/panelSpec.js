// A panel spec holds everything that determines which dots of an on-screen panel are lit.
import { DEFAULT_SIGN_STYLE } from '../../constants/sign';
import { layoutSign } from './layout';
import { computePanelGrid } from './panelGrid';
import { hasPatternToken } from './patternTokens';

/**
 * Returns the spec as JSON, which serves as a cache key. `box` is `{ width, height }` with an
 * optional fixed `rowCount` and `columnCount`.
 */
export function serializePanelSpec({ sign, patterns = [], box }) {
  const { lines, direction, blink, textSize, mirror, holdStill } = {
    ...DEFAULT_SIGN_STYLE,
    ...sign
  };

  return JSON.stringify({
    sign: { lines, direction, blink, textSize, mirror, holdStill },
    patterns: patterns.filter(({ name }) => hasPatternToken(lines, name)),
    box
  });
}

function resolveGrid({ sign, patterns, box: { width, height, columnCount, rowCount } }) {
  return rowCount ? { columnCount, rowCount } : computePanelGrid(sign, { width, height, patterns });
}

export function layoutPanel(spec) {
  return layoutSign(spec.sign, { ...resolveGrid(spec), patterns: spec.patterns });
}
