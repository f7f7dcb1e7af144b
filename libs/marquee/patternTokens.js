/** Returns the text that stands for the pattern called `name` in a sign. */
export function formatPatternToken(name) {
  return `{${name}}`;
}

export function hasPatternToken(lines, name) {
  const token = formatPatternToken(name);
  return lines.some((line) => line.includes(token));
}

/**
 * Splits `line` into `{ text }` and `{ text, pattern }` segments. Braces that name none of
 * `patterns` stay text.
 */
export function splitPatternTokens(line, patterns) {
  const segments = [];
  let textStart = 0;
  for (const { index } of line.matchAll(/\{/g)) {
    const pattern = patterns.find(({ name }) => line.startsWith(formatPatternToken(name), index));
    if (pattern && index >= textStart) {
      const token = formatPatternToken(pattern.name);
      segments.push({ text: line.slice(textStart, index) }, { text: token, pattern });
      textStart = index + token.length;
    }
  }
  return [...segments, { text: line.slice(textStart) }];
}
