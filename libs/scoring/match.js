import { MAX_UNDO_COUNT, SPORT_IDS, TEAMS } from '../../constants/sports';
import { normalizeName } from '../text/names';
import { resolveFormat } from './formats';
import { SET_ACTIONS } from './setActions';
import { getSetRules, isPlayedInSets } from './setRules';
import { createSetScore, getMaxSetCount } from './sets';
import { TIMED_ACTIONS } from './timed/actions';
import { getPeriodStartMs, syncClock } from './timed/clock';

const INITIAL_FIELDS = {
  status: 'live',
  clockMs: 0,
  clockRunning: false,
  clockStartedAt: null,
  injuryMs: 0,
  foulsA: 0,
  foulsB: 0,
  timeoutsA: 0,
  timeoutsB: 0,
  gamePointsA: 0,
  gamePointsB: 0,
  tiebreak: false,
  serveOrderChanges: { a: 0, b: 0 },
  sidesSwapped: false,
  startedAt: null,
  endedAt: null,
  endedEarly: false,
  // The winner of every point, one letter each: 'AABA…'.
  pointLog: '',
  history: []
};

function createTeam({ name, color, players }) {
  const team = { name: normalizeName(name), color };
  return players?.length === 2 ? { ...team, players: players.map(normalizeName) } : team;
}

/**
 * Returns a Match, which is plain JSON. A team is `{ name, color }`, and in doubles also has
 * `players`, two names that may be empty. In a sport played in sets, `scoreA` and `scoreB` count
 * the sets won.
 */
export function createMatch({ id, sport, teamA, teamB, firstServer = 'A', format }) {
  if (!SPORT_IDS.includes(sport)) {
    throw new RangeError(`sport must be one of ${SPORT_IDS.join(', ')}; received ${sport}`);
  }
  const match = {
    id,
    sport,
    teamA: createTeam(teamA),
    teamB: createTeam(teamB),
    firstServer,
    format: resolveFormat(sport, format ?? {}),
    ...createSetScore(firstServer),
    ...INITIAL_FIELDS
  };
  if (isPlayedInSets(match)) {
    const periodCount = getMaxSetCount(match.format);
    return { ...match, periodCount, ...getSetRules(match).createScore(match) };
  }
  const timedMatch = { ...match, periodCount: match.format.periodCount };
  return { ...timedMatch, clockMs: getPeriodStartMs(timedMatch) };
}

/**
 * Returns the handlers of the sport by action type. A handler has:
 *
 *   apply(match, action)    the fields to change, or null to ignore the action
 *   undo(match, entry)      the fields to change back; without it the action uses no undo step
 *   capture(match, action)  optional: the values that `undo` needs, kept as `entry.previous`
 */
function getActionHandlers(match) {
  return isPlayedInSets(match) ? SET_ACTIONS : TIMED_ACTIONS;
}

function appendToHistory(match, action, handler) {
  const entry = { ...action };
  if (handler.capture) entry.previous = handler.capture(match, action);
  if (match.startedAt === null) entry.startsMatch = true;
  return [...match.history, entry].slice(-MAX_UNDO_COUNT);
}

/**
 * Returns the match after an action at the ISO time `at`, or `match` itself if it is ignored.
 *
 *   every sport   score (team, value), endMatch
 *   tennis        changeServeOrder (team)
 *   timed sports  startClock, pauseClock, setClock (value in ms), endPeriod, nextPeriod
 *   basketball    foul (team), timeout (team)
 */
export function applyAction(match, { type, team, value = 1, at }) {
  const handler = getActionHandlers(match)[type];
  if (!handler || match.status === 'finished') return match;
  const action = { type, team: TEAMS.includes(team) ? team : null, value, at };
  const current = syncClock(match, Date.parse(at));
  const changes = handler.apply(current, action);
  if (!changes) return match;
  const history = handler.undo ? appendToHistory(current, action, handler) : current.history;
  return { ...current, ...changes, startedAt: current.startedAt ?? at, history };
}

/** True from the first action until the end of the match. */
export function isInProgress(match) {
  return match.startedAt !== null && match.status !== 'finished';
}

export function canUndo(match) {
  return match.history.length > 0;
}

/** Reverts the last action in `history`, or returns `match` itself if there is none. */
export function undoAction(match) {
  if (!canUndo(match)) return match;
  const entry = match.history[match.history.length - 1];
  return {
    ...match,
    ...getActionHandlers(match)[entry.type].undo(match, entry),
    // Without its first action, a match has started only if its clock is running.
    startedAt: entry.startsMatch ? match.clockStartedAt : match.startedAt,
    history: match.history.slice(0, -1)
  };
}

/** Swaps the display order only: scores stay with their team, and no undo step is used. */
export function swapSides(match) {
  return { ...match, sidesSwapped: !match.sidesSwapped };
}

/** Returns the same match before its first action. The display order is kept. */
export function resetMatch(match) {
  return { ...createMatch(match), sidesSwapped: match.sidesSwapped };
}

/** Drops the undo steps, which are most of a match's stored size. Statistics do not need them. */
export function clearHistory(match) {
  return { ...match, history: [] };
}
