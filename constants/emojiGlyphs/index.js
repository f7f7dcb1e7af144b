import { OBJECT_GLYPHS } from './objects';
import { PEOPLE_GLYPHS } from './people';
import { SYMBOL_GLYPHS } from './symbols';

/**
 * The emoji that have a dot glyph, in the order of the Symbols sheet. `drawing` holds rows of `#`
 * (lit) and `.`, separated by whitespace; `aliases` are similar emoji that share it.
 */
export const EMOJI_GLYPHS = [...SYMBOL_GLYPHS, ...PEOPLE_GLYPHS, ...OBJECT_GLYPHS];
