/** A generous average for Inter SemiBold. */
const CHARACTER_WIDTH_EM = 0.6;
export const MIN_TEXT_SIZE = 12;

export function measureTextWidth(characterCount, size) {
  return characterCount * CHARACTER_WIDTH_EM * size;
}

/** Returns the largest legible text size at which `characterCount` characters fit in `width`. */
export function fitTextSize(characterCount, width) {
  return Math.max(MIN_TEXT_SIZE, Math.floor(width / measureTextWidth(characterCount, 1)));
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
