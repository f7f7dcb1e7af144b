import { parseSignText } from '../marquee/signText';
import { normalizeName } from '../text/names';

function isNameTaken(name, patterns) {
  return patterns.some((pattern) => pattern.name.toLowerCase() === name.toLowerCase());
}

/** Removes what a sign's text would drop, so that the name's token still matches inside a sign. */
export function normalizePatternName(text) {
  return normalizeName(parseSignText(text).join(' '));
}

/** Returns 'empty', 'hasBraces', 'taken' or null. Names are compared without case. */
export function findPatternNameError(name, otherPatterns) {
  if (name === '') return 'empty';
  if (/[{}]/.test(name)) return 'hasBraces';
  return isNameTaken(name, otherPatterns) ? 'taken' : null;
}

/** Returns the first of `formatName(1)`, `formatName(2)`, … that none of `patterns` has. */
export function createUniqueName(formatName, patterns) {
  let number = 1;
  while (isNameTaken(formatName(number), patterns)) number++;
  return formatName(number);
}
