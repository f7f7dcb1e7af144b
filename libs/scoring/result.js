import { formatPoints, listPeriods } from './scoreboard';
import { isPlayedInSets } from './setRules';
import { getMatchScore, getOpponent, getPairValue, getTeam, sumPair } from './teams';
import { getGamePoints } from './tennis/rules';

export function formatPair(pair, firstTeam) {
  return `${getPairValue(pair, firstTeam)}-${getPairValue(pair, getOpponent(firstTeam))}`;
}

/** Formats an item of listPeriods: '6-4', '6-7(5)', '[10-8]', or '6-6 (3-2)' during a tiebreak. */
export function formatSet({ score, tiebreakPoints, isMatchTiebreak, winner }, firstTeam) {
  if (isMatchTiebreak) return `[${formatPair(tiebreakPoints, firstTeam)}]`;
  const games = formatPair(score, firstTeam);
  if (!tiebreakPoints || sumPair(tiebreakPoints) === 0) return games;
  if (!winner) return `${games} (${formatPair(tiebreakPoints, firstTeam)})`;
  return `${games}(${getPairValue(tiebreakPoints, getOpponent(winner))})`;
}

function hasStarted({ number, score, tiebreakPoints }) {
  return number === 1 || sumPair(score) > 0 || sumPair(tiebreakPoints ?? score) > 0;
}

/**
 * Returns the score from the winner's side, or from team A's without a winner:
 * '6-4 6-7(5) [10-8]', '6-4 2-1 (30-15)' during a game, or '98-95' in a timed sport.
 */
function formatResultScore(match) {
  const firstTeam = match.winner ?? 'A';
  if (!isPlayedInSets(match)) return formatPair(getMatchScore(match), firstTeam);
  const isDuringGame = !match.tiebreak && sumPair(getGamePoints(match)) > 0;
  const sets = listPeriods(match)
    .filter((period) => isDuringGame || hasStarted(period))
    .map((period) => formatSet(period, firstTeam))
    .join(' ');
  return isDuringGame ? `${sets} (${formatPoints(match, 'A')}-${formatPoints(match, 'B')})` : sets;
}

function getResultType(match) {
  if (match.status !== 'finished') return 'inProgress';
  if (match.winner) return 'win';
  return match.endedEarly ? 'endedEarly' : 'draw';
}

/**
 * Returns the parts of the result line, the winner first: `{ type, firstName, secondName, score }`,
 * where `type` is 'win', 'draw', 'endedEarly' or 'inProgress'.
 */
export function getResult(match) {
  const firstTeam = match.winner ?? 'A';
  return {
    type: getResultType(match),
    firstName: getTeam(match, firstTeam).name,
    secondName: getTeam(match, getOpponent(firstTeam)).name,
    score: formatResultScore(match)
  };
}
