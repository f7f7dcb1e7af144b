// Set bookkeeping shared by tennis and the rally sports. A `score` is the subset of Match fields
// that follows from `pointLog`, so a Match is accepted wherever a score is.
import { getLeader, sumPair } from './teams';

const WINNING_MARGIN = 2;

export function createSetScore(firstServer) {
  return {
    scoreA: 0,
    scoreB: 0,
    period: 1,
    sets: [{ a: 0, b: 0 }],
    serving: firstServer,
    winner: null
  };
}

export function getCurrentSet({ sets }) {
  return sets[sets.length - 1];
}

/** Returns the set of the last completed game: the previous set while the current one is 0-0. */
export function getLastScoredSet(score) {
  const currentSet = getCurrentSet(score);
  return sumPair(currentSet) > 0 ? currentSet : (score.sets[score.sets.length - 2] ?? currentSet);
}

export function replaceCurrentSet({ sets }, set) {
  return [...sets.slice(0, -1), set];
}

export function getMaxSetCount(format) {
  return format.setsToWin * 2 - 1;
}

export function isFinalSet(setNumber, format) {
  return setNumber === getMaxSetCount(format);
}

export function isWonByMargin({ a, b }, target) {
  return Math.max(a, b) >= target && Math.abs(a - b) >= WINNING_MARGIN;
}

/** Credits the current set to its leader, then ends the match or opens the next set. */
export function completeSet(score, format) {
  const team = getLeader(getCurrentSet(score));
  const setsWon = score[`score${team}`] + 1;
  const credited = { ...score, [`score${team}`]: setsWon };
  if (setsWon >= format.setsToWin) return { ...credited, winner: team };
  return { ...credited, period: score.period + 1, sets: [...score.sets, { a: 0, b: 0 }] };
}
