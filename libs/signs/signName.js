import { MAX_SIGN_NAME_LENGTH } from '../../constants/sign';
import { splitCharacters } from '../text/graphemes';
import { normalizeName } from '../text/names';

export function truncateSignName(name) {
  const characters = splitCharacters(name);
  if (characters.length <= MAX_SIGN_NAME_LENGTH) return name;
  const prefix = characters.slice(0, MAX_SIGN_NAME_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

export function deriveSignName(lines) {
  return truncateSignName(normalizeName(lines.join(' ')));
}

/** Returns `sign` with `changes`. A derived name follows `lines` until `changes` sets a `name`. */
export function applySignChanges(sign, changes) {
  const changedSign = { ...sign, ...changes, isNameDerived: sign.isNameDerived && !changes.name };
  if (!changedSign.isNameDerived) return changedSign;
  return { ...changedSign, name: deriveSignName(changedSign.lines) };
}
