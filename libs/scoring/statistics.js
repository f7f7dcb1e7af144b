// Everything here is derived from `pointLog`. `period` is the 1-based set or timed period; omit
// it for the whole match.
import { getSetRules, isPlayedInSets } from './setRules';
import { addToPair, getOpponent, sumPair } from './teams';
import { getGamePoints } from './tennis/rules';

function replayPoints(match) {
  const { createScore, addPoint } = getSetRules(match);
  const points = [];
  let before = createScore(match);
  for (const winner of match.pointLog) {
    const after = addPoint(before, winner, match);
    points.push({ winner, period: before.period, server: before.serving, before, after });
    before = after;
  }
  return points;
}

function listTimedPoints({ sets, pointLog }) {
  const periods = sets.flatMap((score, index) => Array(sumPair(score)).fill(index + 1));
  return [...pointLog].map((winner, index) => ({ winner, period: periods[index] }));
}

function listPoints(match, period) {
  const points = isPlayedInSets(match) ? replayPoints(match) : listTimedPoints(match);
  return period ? points.filter((point) => point.period === period) : points;
}

function isLastPointOfGame(match, { after }) {
  return getSetRules(match).getDecidedUnit(after) !== null;
}

function isBreakPoint(match, { before, server }) {
  const { addPoint, getDecidedUnit } = getSetRules(match);
  return !before.tiebreak && getDecidedUnit(addPoint(before, getOpponent(server), match)) !== null;
}

function countWins(points, team) {
  return { won: points.filter(({ winner }) => winner === team).length, played: points.length };
}

function findLongestStreak(points, team) {
  let longest = 0;
  let current = 0;
  for (const { winner } of points) {
    current = winner === team ? current + 1 : 0;
    longest = Math.max(longest, current);
  }
  return longest;
}

function findLargestLead(points, team) {
  let largest = 0;
  let current = 0;
  for (const { winner } of points) {
    current += winner === team ? 1 : -1;
    largest = Math.max(largest, current);
  }
  return largest;
}

function computeTimedStatistics(points, team) {
  return {
    scored: countWins(points, team).won,
    largestLead: findLargestLead(points, team),
    longestRun: findLongestStreak(points, team)
  };
}

function computeTeamStatistics(match, points, team) {
  if (!isPlayedInSets(match)) return computeTimedStatistics(points, team);
  const served = points.filter(({ server }) => server === team);
  const received = points.filter(({ server }) => server !== team);
  const statistics = {
    pointsWon: countWins(points, team).won,
    servicePoints: countWins(served, team),
    returnPoints: countWins(received, team),
    longestStreak: findLongestStreak(points, team)
  };
  if (match.sport !== 'tennis') return statistics;
  const breakPoints = received.filter((point) => isBreakPoint(match, point));
  const gameEnds = served.filter(
    (point) => !point.before.tiebreak && isLastPointOfGame(match, point)
  );
  return {
    ...statistics,
    breakPoints: countWins(breakPoints, team),
    serviceGames: countWins(gameEnds, team)
  };
}

/**
 * Returns `{ A, B }`, each with the numbers `pointsWon` and `longestStreak`, and `{ won, played }`
 * for `servicePoints`, `returnPoints` and, in tennis, `breakPoints` and `serviceGames`. A timed
 * sport has the numbers `scored`, `largestLead` and `longestRun` instead.
 */
export function computeStatistics(match, period) {
  const points = listPoints(match, period);
  return {
    A: computeTeamStatistics(match, points, 'A'),
    B: computeTeamStatistics(match, points, 'B')
  };
}

/**
 * Returns `{ leads, maxLead, setStartIndexes }`: team A's points minus team B's after each point,
 * the largest absolute lead, and the index in `leads` at which each later set starts.
 */
export function computeMomentum(match, period) {
  const points = listPoints(match, period);
  const leads = [];
  const setStartIndexes = [];
  let lead = 0;
  let maxLead = 0;
  points.forEach((point, index) => {
    if (index > 0 && point.period !== points[index - 1].period) setStartIndexes.push(index);
    lead += point.winner === 'A' ? 1 : -1;
    maxLead = Math.max(maxLead, Math.abs(lead));
    leads.push(lead);
  });
  return { leads, maxLead, setStartIndexes };
}

/**
 * Returns `{ setNumber, games, server, winner, isBreak, tiebreakPoints }` for each completed
 * tennis game. `games` is the set's score after it. A tiebreak has `tiebreakPoints` and no `server`.
 */
export function listGames(match, period) {
  if (match.sport !== 'tennis') return [];
  return listPoints(match, period)
    .filter((point) => isLastPointOfGame(match, point))
    .map(({ winner, server, before, after }) => ({
      setNumber: before.period,
      games: after.sets[before.sets.length - 1],
      server: before.tiebreak ? null : server,
      winner,
      isBreak: !before.tiebreak && winner !== server,
      tiebreakPoints: before.tiebreak ? addToPair(getGamePoints(before), winner) : null
    }));
}
