import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Splits `text` into user-perceived characters. Hermes has no Intl.Segmenter. */
export function splitCharacters(text) {
  return [...splitGraphemes(text)];
}

export function countCharacters(text) {
  return splitCharacters(text).length;
}
