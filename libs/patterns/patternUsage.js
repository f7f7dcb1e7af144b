import { formatPatternToken, hasPatternToken } from '../marquee/patternTokens';

export function findSignsUsingPattern(signs, patternName) {
  return signs.filter(({ lines }) => hasPatternToken(lines, patternName));
}

/** Returns only the `signs` that use the pattern, each with its tokens renamed in `lines`. */
export function renamePatternTokens(signs, oldName, newName) {
  // Not replaceAll, which would expand a "$&" in `newName`.
  const renameInLine = (line) =>
    line.split(formatPatternToken(oldName)).join(formatPatternToken(newName));
  return findSignsUsingPattern(signs, oldName).map((sign) => ({
    ...sign,
    lines: sign.lines.map(renameInLine)
  }));
}
