import {
  completeSet,
  createSetScore,
  getCurrentSet,
  getLastScoredSet,
  isFinalSet,
  isWonByMargin,
  replaceCurrentSet
} from '../sets';
import { addToPair, getLeader, getOpponent, getPairValue, sumPair } from '../teams';

const GAME_POINTS = 4;
const DEUCE_POINTS = 3;
const TIEBREAK_POINTS = 7;
const LONG_TIEBREAK_POINTS = 10;
const TIEBREAK_POINTS_PER_END = 6;
const POINT_TEXTS = ['0', '15', '30', '40'];
const ADVANTAGE_TEXT = 'Ad';

export function getGamePoints(score) {
  return { a: score.gamePointsA, b: score.gamePointsB };
}

export function isMatchTiebreak(setNumber, format) {
  return format.finalSet === 'matchTiebreak' && isFinalSet(setNumber, format);
}

function isTiebreakDue(score, format) {
  if (isMatchTiebreak(score.period, format)) return true;
  if (format.finalSet === 'advantage' && isFinalSet(score.period, format)) return false;
  const { a, b } = getCurrentSet(score);
  return a === format.tiebreakAt && b === format.tiebreakAt;
}

function isGameWon(points, score, format) {
  if (score.tiebreak) {
    const isLong = isFinalSet(score.period, format) && format.finalSet !== 'tiebreak7';
    return isWonByMargin(points, isLong ? LONG_TIEBREAK_POINTS : TIEBREAK_POINTS);
  }
  if (format.noAd) return Math.max(points.a, points.b) >= GAME_POINTS;
  return isWonByMargin(points, GAME_POINTS);
}

/** Returns the team that served the first point of the current game or tiebreak (A BB AA …). */
function getOpeningServer(score) {
  const serveChangeCount = score.tiebreak ? Math.ceil(sumPair(getGamePoints(score)) / 2) : 0;
  return serveChangeCount % 2 === 0 ? score.serving : getOpponent(score.serving);
}

function continueGame(score, points) {
  const next = { ...score, gamePointsA: points.a, gamePointsB: points.b };
  if (!score.tiebreak || sumPair(points) % 2 === 0) return next;
  return {
    ...next,
    serving: getOpponent(score.serving),
    serviceTurns: addToPair(score.serviceTurns, score.serving)
  };
}

function completeGame(score, points, format) {
  const games = addToPair(getCurrentSet(score), getLeader(points));
  const afterGame = {
    ...score,
    sets: replaceCurrentSet(score, games),
    gamePointsA: 0,
    gamePointsB: 0,
    serving: getOpponent(getOpeningServer(score)),
    serviceTurns: addToPair(score.serviceTurns, score.serving),
    tiebreakScores: score.tiebreak
      ? [...score.tiebreakScores, { setNumber: score.period, ...points }]
      : score.tiebreakScores
  };
  const isSetWon = score.tiebreak || isWonByMargin(games, format.gamesPerSet);
  const next = isSetWon ? completeSet(afterGame, format) : afterGame;
  return { ...next, tiebreak: !next.winner && isTiebreakDue(next, format) };
}

function createScore({ format, firstServer }) {
  return {
    ...createSetScore(firstServer),
    gamePointsA: 0,
    gamePointsB: 0,
    tiebreak: isMatchTiebreak(1, format),
    tiebreakScores: [],
    serviceTurns: { a: 0, b: 0 }
  };
}

function addPoint(score, team, { format }) {
  const points = addToPair(getGamePoints(score), team);
  return isGameWon(points, score, format)
    ? completeGame(score, points, format)
    : continueGame(score, points);
}

function getDecidedUnit(score) {
  if (score.winner) return 'match';
  if (sumPair(getGamePoints(score)) > 0) return null;
  return sumPair(getCurrentSet(score)) > 0 ? 'game' : 'set';
}

function getPhaseLabel(match) {
  if (match.tiebreak) {
    return { type: isMatchTiebreak(match.period, match.format) ? 'matchTiebreak' : 'tiebreak' };
  }
  const points = getGamePoints(match);
  if (Math.min(points.a, points.b) < DEUCE_POINTS) return null;
  if (match.format.noAd) return { type: 'decidingPoint' };
  const leader = getLeader(points);
  return leader ? { type: 'advantage', team: leader } : { type: 'deuce' };
}

function getServiceCourt(match) {
  if (getPhaseLabel(match)?.type === 'decidingPoint') return 'receiverChoice';
  return sumPair(getGamePoints(match)) % 2 === 0 ? 'deuce' : 'ad';
}

function isChangeOfEnds(match) {
  const pointCount = sumPair(getGamePoints(match));
  if (pointCount > 0) return match.tiebreak && pointCount % TIEBREAK_POINTS_PER_END === 0;
  return sumPair(getLastScoredSet(match)) % 2 === 1;
}

function formatPoints(match, team) {
  const pointCount = getPairValue(getGamePoints(match), team);
  if (match.tiebreak) return String(pointCount);
  if (getPhaseLabel(match)?.team === team) return ADVANTAGE_TEXT;
  return POINT_TEXTS[Math.min(pointCount, DEUCE_POINTS)];
}

export const tennisRules = {
  createScore,
  addPoint,
  getDecidedUnit,
  getPhaseLabel,
  getServiceCourt,
  isChangeOfEnds,
  formatPoints
};
