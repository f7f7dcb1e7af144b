import { SPORTS } from '../../../constants/sports';
import { getLeader, getMatchScore } from '../teams';
import { getInjuryMinute, getPeriodStartMs, stopClock } from './clock';
import { captureClock } from './clockActions';

export function hasTimedPeriods(match) {
  const { family, periodName } = SPORTS[match.sport];
  return family === 'timed' && periodName !== null;
}

function getMatchLeader(match) {
  return getLeader(getMatchScore(match));
}

function hasNextPeriod(match) {
  const isOvertimeDue = match.format.overtimeMs > 0 && getMatchLeader(match) === null;
  return match.period < match.periodCount || isOvertimeDue;
}

/**
 * Returns the period buttons to offer as `{ id, type }`, where `type` is the action to apply and
 * `id` is 'endPeriod', 'nextPeriod', 'overtime', 'draw' or 'finish'.
 */
export function getPeriodOptions(match) {
  if (match.status === 'finished' || SPORTS[match.sport].family !== 'timed') return [];
  const finish = { id: 'finish', type: 'endMatch' };
  if (!hasTimedPeriods(match)) return [finish];
  if (match.status !== 'periodEnd') return [{ id: 'endPeriod', type: 'endPeriod' }];
  if (!hasNextPeriod(match)) return [finish];
  if (match.period < match.periodCount) return [{ id: 'nextPeriod', type: 'nextPeriod' }];
  return [
    { id: 'overtime', type: 'nextPeriod' },
    { id: 'draw', type: 'endMatch' }
  ];
}

function isFullTime(match, nowMs) {
  if (!hasTimedPeriods(match)) return true;
  const isPeriodComplete = match.status === 'periodEnd' || getInjuryMinute(match, nowMs) > 0;
  return isPeriodComplete && match.period >= match.periodCount;
}

function endMatch(match, { at }) {
  const nowMs = Date.parse(at);
  const endedEarly = !isFullTime(match, nowMs);
  const winner = endedEarly ? null : getMatchLeader(match);
  return { ...stopClock(match, nowMs), status: 'finished', winner, endedAt: at, endedEarly };
}

function endPeriod(match, action) {
  if (!hasTimedPeriods(match) || match.status === 'periodEnd') return null;
  const ended = { ...match, ...stopClock(match, Date.parse(action.at)), status: 'periodEnd' };
  return hasNextPeriod(match) ? ended : endMatch(ended, action);
}

function undoEnd(match, { previous }) {
  return { ...previous, winner: null, endedAt: null, endedEarly: false };
}

function startNextPeriod(match) {
  if (match.status !== 'periodEnd' || !hasNextPeriod(match)) return null;
  const period = match.period + 1;
  return {
    period,
    sets: [...match.sets, { a: 0, b: 0 }],
    clockMs: getPeriodStartMs({ ...match, period }),
    injuryMs: 0,
    foulsA: 0,
    foulsB: 0,
    status: 'paused'
  };
}

function capturePeriod(match, action) {
  const { period, sets, foulsA, foulsB } = match;
  return { ...captureClock(match, action), period, sets, foulsA, foulsB };
}

export const PERIOD_ACTIONS = {
  endPeriod: { apply: endPeriod, capture: captureClock, undo: undoEnd },
  endMatch: { apply: endMatch, capture: captureClock, undo: undoEnd },
  nextPeriod: {
    apply: startNextPeriod,
    capture: capturePeriod,
    undo: (match, { previous }) => previous
  }
};
