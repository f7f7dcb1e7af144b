import { MAX_CHARACTER_COUNT, MAX_LINE_COUNT } from '../../constants/sign';
import { countCharacters } from '../text/graphemes';

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
// Control codes, the soft hyphen, zero-width spaces and direction marks. Joiners are kept, because
// they are part of emoji sequences and of Persian and Indic spelling.
const INVISIBLE_CHARACTERS =
  /[\0-\b\x0E-\x1F\x7F\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]/g;
// Joiners and variation selectors that follow no character, as a deleted emoji can leave behind.
const ORPHANED_MODIFIERS = /(^|\s)[\uFE0E\uFE0F\u200C\u200D]+/g;
// Combining marks do not count as characters, so Unicode's stream-safe limit of 30 bounds a run.
const EXCESS_COMBINING_MARKS = /(\p{M}{30})\p{M}+/gu;

/**
 * Converts typed or pasted `text` to a Sign's `lines`: in NFC, with a plain space for each other
 * whitespace character, each line trimmed, and no empty line at either end. Blank text gives [''].
 */
export function parseSignText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(ORPHANED_MODIFIERS, '$1')
    .replace(EXCESS_COMBINING_MARKS, '$1')
    .normalize('NFC')
    .trim()
    .split(LINE_BREAK)
    .map((line) => line.replace(/\s/g, ' ').trim());
}

/** Counts user-perceived characters. Line breaks do not count. */
export function countSignCharacters(lines) {
  return lines.reduce((sum, line) => sum + countCharacters(line), 0);
}

/** Returns 'empty', 'tooManyLines', 'tooLong', or null when `lines` can be saved. */
export function findSignTextError(lines) {
  const characterCount = countSignCharacters(lines);
  if (characterCount === 0) return 'empty';
  if (lines.length > MAX_LINE_COUNT) return 'tooManyLines';
  return characterCount > MAX_CHARACTER_COUNT ? 'tooLong' : null;
}
