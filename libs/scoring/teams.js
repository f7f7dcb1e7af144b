// A `team` is 'A' or 'B'. A `pair` is `{ a, b }`, one number per team.

export function getOpponent(team) {
  return team === 'A' ? 'B' : 'A';
}

/** Returns `{ name, color, players? }`. */
export function getTeam(match, team) {
  return match[`team${team}`];
}

/** Returns the teams in screen order: top or left first. */
export function getDisplayOrder(match) {
  return match.sidesSwapped ? ['B', 'A'] : ['A', 'B'];
}

/** Returns the pair of sets won, or of points in a timed sport. */
export function getMatchScore({ scoreA, scoreB }) {
  return { a: scoreA, b: scoreB };
}

export function getPairValue(pair, team) {
  return team === 'A' ? pair.a : pair.b;
}

export function addToPair({ a, b }, team, value = 1) {
  return team === 'A' ? { a: a + value, b } : { a, b: b + value };
}

export function sumPair({ a, b }) {
  return a + b;
}

/** Returns the team with the higher value, or null when the values are equal. */
export function getLeader({ a, b }) {
  if (a === b) return null;
  return a > b ? 'A' : 'B';
}
