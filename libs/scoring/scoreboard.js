import { SPORTS, TEAMS } from '../../constants/sports';
import { hasNextPoint } from './labels';
import { getSetRules, isPlayedInSets } from './setRules';
import { getLeader, getPairValue } from './teams';
import { getServingPlayer } from './tennis/doubles';
import { getGamePoints, isMatchTiebreak } from './tennis/rules';

const MIN_DIGIT_COUNT = 2;

/** Returns the large digits of `team`: '40' or 'Ad' in tennis, otherwise its points. */
export function formatPoints(match, team) {
  return isPlayedInSets(match)
    ? getSetRules(match).formatPoints(match, team)
    : String(match[`score${team}`]);
}

/** Returns the number of large digits that holds the points of either team. */
export function countPointDigits(match) {
  return Math.max(MIN_DIGIT_COUNT, ...TEAMS.map((team) => formatPoints(match, team).length));
}

export function hasPeriods(match) {
  return SPORTS[match.sport].periodName !== null;
}

/**
 * Returns `{ team, court, player }` for the next point, or null when nobody serves. `court` is
 * 'deuce', 'ad' or 'receiverChoice' in tennis, 'right' or 'left' in badminton, otherwise null.
 */
export function getServe(match) {
  if (!hasNextPoint(match)) return null;
  return {
    team: match.serving,
    court: getSetRules(match).getServiceCourt(match),
    player: getServingPlayer(match, match.serving)
  };
}

/**
 * Returns `{ type: 'set' | 'game' | 'quarter' | 'half' | 'overtime', number }` for the 1-based
 * `period`, or null in a sport without periods.
 */
export function getPeriodLabel(match, period = match.period) {
  const type = SPORTS[match.sport].periodName;
  if (!type) return null;
  if (period > match.periodCount) return { type: 'overtime', number: period - match.periodCount };
  return { type, number: period };
}

/** Returns the time from the first action to the end of the match, or to `nowMs` until then. */
export function getElapsedMs(match, nowMs) {
  if (!match.startedAt) return 0;
  const endMs = match.endedAt ? Date.parse(match.endedAt) : nowMs;
  return Math.max(0, endMs - Date.parse(match.startedAt));
}

function findTiebreakPoints(match, setNumber) {
  if (match.sport !== 'tennis') return null;
  if (match.tiebreak && setNumber === match.period) return getGamePoints(match);
  const points = match.tiebreakScores.find((entry) => entry.setNumber === setNumber);
  return points ? { a: points.a, b: points.b } : null;
}

/**
 * Returns `{ number, score, tiebreakPoints, isMatchTiebreak, winner, isCurrent }` for each set or
 * timed period so far. `score` and `tiebreakPoints` are pairs; only a completed set has a `winner`.
 */
export function listPeriods(match) {
  return match.sets.map((score, index) => {
    const number = index + 1;
    const isLast = number === match.sets.length;
    const isCompletedSet = isPlayedInSets(match) && (!isLast || match.winner !== null);
    const tiebreakPoints = findTiebreakPoints(match, number);
    return {
      number,
      score,
      tiebreakPoints,
      isMatchTiebreak: tiebreakPoints !== null && isMatchTiebreak(number, match.format),
      winner: isCompletedSet ? getLeader(score) : null,
      isCurrent: isLast && match.status !== 'finished'
    };
  });
}

/**
 * Returns the row of `team` in the set table, or in the table of scores by period, as cells of
 * `{ value, superscript, isWon, isCurrent }`. The loser of a tiebreak has its points as the
 * superscript, and a match tiebreak shows its points as the value.
 */
export function getSetTableRow(match, team) {
  return listPeriods(match).map((period) => {
    const { score, tiebreakPoints, winner, isCurrent } = period;
    const hasSuperscript = tiebreakPoints && !period.isMatchTiebreak && winner && winner !== team;
    return {
      value: getPairValue(period.isMatchTiebreak ? tiebreakPoints : score, team),
      superscript: hasSuperscript ? getPairValue(tiebreakPoints, team) : null,
      isWon: winner === team,
      isCurrent
    };
  });
}
