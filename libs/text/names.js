import { countCharacters } from './graphemes';

/** Composes accents, collapses each run of whitespace to one space, and trims. */
export function normalizeName(text) {
  return text
    .normalize('NFC')
    .replace(/[\s\u200B]+/g, ' ')
    .trim();
}

/** Returns 'empty', 'tooLong', or null when `text` is a valid name of at most `maxLength`. */
export function findNameError(text, maxLength) {
  const characterCount = countCharacters(normalizeName(text));
  if (characterCount === 0) return 'empty';
  return characterCount > maxLength ? 'tooLong' : null;
}
