const MAX_LISTED_CHARACTER_COUNT = 12;

/** Joins `characters` with spaces. An ellipsis replaces those beyond the maximum count. */
export function formatCharacterList(characters) {
  const list = characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
  return characters.length > MAX_LISTED_CHARACTER_COUNT ? `${list} …` : list;
}
