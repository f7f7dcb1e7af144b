import { MAX_SIGN_NAME_LENGTH } from '../../constants/sign';
import { splitCharacters } from '../text/graphemes';
import { normalizeName } from '../text/names';

/** Returns the text of `lines` on one line, truncated to MAX_SIGN_NAME_LENGTH characters. */
export function deriveSignName(lines) {
  const text = normalizeName(lines.join(' '));
  const characters = splitCharacters(text);
  if (characters.length <= MAX_SIGN_NAME_LENGTH) return text;
  const prefix = characters.slice(0, MAX_SIGN_NAME_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/** Returns `sign` with `changes`. A name derived from the old text is derived from the new text. */
export function applySignChanges(sign, changes) {
  const isNameDerived = sign.name === deriveSignName(sign.lines);
  const name = changes.lines && isNameDerived ? deriveSignName(changes.lines) : sign.name;
  return { ...sign, name, ...changes };
}
