export const MIN_TEXT_SIZE = 12;

/** Approximate advances of Inter SemiBold, in em. Ideographs and emoji start at U+2E80. */
const CHARACTER_WIDTHS = [
  [/[ .,·’'fijlrtI]/, 0.36],
  [/[mwMW\u2E80-\uFFFF]/, 1],
  [/[A-Z]/, 0.74]
];
const DEFAULT_CHARACTER_WIDTH = 0.62;

function measureCharacterEm(character) {
  const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  return entry?.[1] ?? DEFAULT_CHARACTER_WIDTH;
}

/** Estimates the width of one line of `text`, in em. */
export function measureTextEm(text) {
  return [...text].reduce((sum, character) => sum + measureCharacterEm(character), 0);
}

/** Returns the largest legible text size at which a line of `textEm` fits in `width` points. */
export function fitTextSize(textEm, width) {
  return Math.max(MIN_TEXT_SIZE, Math.floor(width / textEm));
}

function measureWrappedEm(name) {
  const lineWidths = [...name.matchAll(/ /g)].map(({ index }) =>
    Math.max(measureTextEm(name.slice(0, index)), measureTextEm(name.slice(index + 1)))
  );
  return Math.min(measureTextEm(name), ...lineWidths);
}

/** Returns the width of the longest line when each team's name may wrap once, at a space. */
export function measureNamesEm({ teamA, teamB }) {
  return Math.max(measureWrappedEm(teamA.name), measureWrappedEm(teamB.name));
}
