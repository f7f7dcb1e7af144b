import { applyAction, createMatch } from '../../../libs/scoring/match';

const START_MS = Date.parse('2026-06-01T10:00:00.000Z');

export const HOME = { name: 'Home', color: '#38C6FF' };
export const AWAY = { name: 'Away', color: '#FFB020' };

export function getTimeMs(seconds) {
  return START_MS + seconds * 1000;
}

export function createTestMatch(sport = 'tennis', options = {}) {
  return createMatch({ id: 'match-1', sport, teamA: HOME, teamB: AWAY, ...options });
}

export function createTennisMatch(format) {
  return createTestMatch('tennis', { format });
}

/** Applies an action `seconds` after the start time. */
export function applyAt(match, seconds, type, fields = {}) {
  return applyAction(match, { type, at: new Date(getTimeMs(seconds)).toISOString(), ...fields });
}

export function advancePeriod(match) {
  return applyAt(applyAt(match, 0, 'endPeriod'), 0, 'nextPeriod');
}

/** Plays one point per letter of `points`: 'AAB'. */
export function playPoints(points, match = createTestMatch()) {
  return [...points].reduce((current, team) => applyAt(current, 0, 'score', { team }), match);
}

/** Returns the points of one love game per letter of `winners`. */
export function expandGames(winners) {
  return winners.replace(/./g, (team) => team.repeat(4));
}

/** Returns the server of each point of `points`, one letter each. */
export function listServers(points, match) {
  return [...points].map((_, index) => playPoints(points.slice(0, index), match).serving).join('');
}

export const SET_TO_A = expandGames('AAAAAA');
export const SET_TO_B = expandGames('BBBBBB');
export const WHOLE_MATCH = SET_TO_A + SET_TO_A;
export const ONE_SET_ALL = SET_TO_A + SET_TO_B;
export const FIVE_ALL = expandGames('AB'.repeat(5));
export const SIX_ALL = expandGames('AB'.repeat(6));
