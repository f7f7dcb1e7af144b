/** A generous average for Inter SemiBold. */
const CHARACTER_WIDTH_EM = 0.6;
const MIN_TEXT_SIZE = 12;

/** Returns the width that `characterCount` characters need at the smallest text size. */
export function getMinTextWidth(characterCount) {
  return characterCount * CHARACTER_WIDTH_EM * MIN_TEXT_SIZE;
}

/** Returns the largest legible text size at which `characterCount` characters fit in `width`. */
export function fitTextSize(characterCount, width, maxSize) {
  const fittedSize = Math.floor(width / (characterCount * CHARACTER_WIDTH_EM));
  return Math.max(MIN_TEXT_SIZE, Math.min(maxSize, fittedSize));
}

function countWrappedCharacters(name) {
  const lineLengths = [...name.matchAll(/ /g)].map(({ index }) =>
    Math.max(index, name.length - index - 1)
  );
  return Math.min(name.length, ...lineLengths);
}

/** Returns the length of the longest line when each team's name may wrap once, at a space. */
export function countNameCharacters({ teamA, teamB }) {
  return Math.max(countWrappedCharacters(teamA.name), countWrappedCharacters(teamB.name));
}
