import { splitCharacters } from '../text/graphemes';
import { detectTextDirection, NEUTRAL_CHARACTER } from './bidi';
import { BLANK_GLYPH, createPatternGlyph, findGlyph } from './glyphs';
import { splitPatternTokens } from './patternTokens';
import { parseSignText } from './signText';

/**
 * Looks up the glyphs of a Sign's `lines`. Returns one `{ cells, textDirection }` paragraph per
 * line, with a `{ character, glyph }` cell per character or pattern token in typing order, and the
 * distinct characters that have no glyph.
 */
export function shapeText(lines, patterns) {
  const missingCharacters = new Set();

  function shapeCharacter(character) {
    const glyph = character.startsWith(' ') ? BLANK_GLYPH : findGlyph(character);
    if (!glyph) missingCharacters.add(character);
    return { character, glyph: glyph ?? BLANK_GLYPH };
  }

  function shapeSegment({ text, pattern }) {
    if (pattern) return [{ character: NEUTRAL_CHARACTER, glyph: createPatternGlyph(pattern) }];
    return splitCharacters(text).map(shapeCharacter);
  }

  const paragraphs = parseSignText(lines.join('\n')).map((line) => {
    const cells = splitPatternTokens(line, patterns).flatMap(shapeSegment);
    return { cells, textDirection: detectTextDirection(cells) };
  });
  return { paragraphs, missingCharacters: [...missingCharacters] };
}

/** Returns the distinct characters of `lines` that are drawn as a blank glyph. */
export function findMissingCharacters(lines, patterns = []) {
  return shapeText(lines, patterns).missingCharacters;
}
