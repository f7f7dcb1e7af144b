// `clockMs` and `injuryMs` hold the reading at `clockStartedAt`, or the reading of a stopped
// clock. The current reading is computed from them and `nowMs`, in milliseconds since the epoch.
import { SPORTS } from '../../../constants/sports';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { clampNumber } from '../../numbers';
import { padTwoDigits, roundUpToSecond, splitDuration } from '../../time/durations';

const MAX_INJURY_MS = 99 * MINUTE_MS - SECOND_MS;
const MAX_STOPWATCH_MS = 1000 * MINUTE_MS - SECOND_MS;

function getClockType(match) {
  return SPORTS[match.sport].clockType;
}

export function hasClock(match) {
  return match.format.hasClock ?? getClockType(match) !== undefined;
}

/** Returns `{ minMs, maxMs }`: the readings, injury time included, valid in the current period. */
export function getClockRange(match) {
  const { period, periodCount, format } = match;
  switch (getClockType(match)) {
    case 'countdown':
      return { minMs: 0, maxMs: period > periodCount ? format.overtimeMs : format.periodMs };
    case 'cumulative':
      return {
        minMs: (period - 1) * format.periodMs,
        maxMs: period * format.periodMs + MAX_INJURY_MS
      };
    default:
      return { minMs: 0, maxMs: MAX_STOPWATCH_MS };
  }
}

export function getPeriodStartMs(match) {
  const { minMs, maxMs } = getClockRange(match);
  return getClockType(match) === 'countdown' ? maxMs : minMs;
}

function getInjuryStartMs(match) {
  return getClockType(match) === 'cumulative' ? match.period * match.format.periodMs : Infinity;
}

/** Clamps `readingMs` to the period's range and splits it into `{ clockMs, injuryMs }`. */
export function splitReading(match, readingMs) {
  const { minMs, maxMs } = getClockRange(match);
  const totalMs = clampNumber(readingMs, minMs, maxMs);
  const clockMs = Math.min(totalMs, getInjuryStartMs(match));
  return { clockMs, injuryMs: totalMs - clockMs };
}

/** Returns `{ clockMs, injuryMs }` at `nowMs`. */
function readClock(match, nowMs) {
  const runMs = match.clockRunning ? Math.max(0, nowMs - Date.parse(match.clockStartedAt)) : 0;
  const changeMs = getClockType(match) === 'countdown' ? -runMs : runMs;
  return splitReading(match, match.clockMs + match.injuryMs + changeMs);
}

/** Returns the reading with injury time added, which is what the 'setClock' action takes. */
export function getReadingMs(match, nowMs) {
  const { clockMs, injuryMs } = readClock(match, nowMs);
  return clockMs + injuryMs;
}

export function isCountdownAtZero(match, nowMs) {
  return getClockType(match) === 'countdown' && getReadingMs(match, nowMs) === 0;
}

/** Returns the m of "+m": 1 during the first added minute, and 0 outside injury time. */
export function getInjuryMinute(match, nowMs) {
  const { clockMs, injuryMs } = readClock(match, nowMs);
  return clockMs < getInjuryStartMs(match) ? 0 : Math.floor(injuryMs / MINUTE_MS) + 1;
}

/** Returns 'mm:ss'. Unlike formatDuration it has no hours, so that full time reads '90:00'. */
export function formatReading(readingMs) {
  return [Math.floor(readingMs / MINUTE_MS), splitDuration(readingMs).seconds]
    .map(padTwoDigits)
    .join(':');
}

/** A countdown rounds up, so that it reads 00:00 only once it has run out. */
export function roundReading(match, readingMs) {
  return getClockType(match) === 'countdown' ? roundUpToSecond(readingMs) : readingMs;
}

/** Returns the clock at `nowMs` as 'mm:ss', without injury time. */
export function formatClock(match, nowMs) {
  return formatReading(roundReading(match, readClock(match, nowMs).clockMs));
}

/** Returns the epoch time at which the running clock reads 0:00, or 0 while it is stopped. */
export function getClockOriginMs(match) {
  if (!match.clockRunning) return 0;
  const readingMs = match.clockMs + match.injuryMs;
  const offsetMs = getClockType(match) === 'countdown' ? readingMs : -readingMs;
  return Date.parse(match.clockStartedAt) + offsetMs;
}

/** Returns the epoch time at which a running countdown runs out, or null without one. */
export function getBuzzerTimeMs(match) {
  return match.clockRunning && getClockType(match) === 'countdown' ? getClockOriginMs(match) : null;
}

/** Returns the clock fields of `match` when stopped at `nowMs`. */
export function stopClock(match, nowMs) {
  return { ...readClock(match, nowMs), clockRunning: false, clockStartedAt: null };
}

/** Ends the period if its countdown has run out by `nowMs`; otherwise returns `match` itself. */
export function syncClock(match, nowMs) {
  if (!match.clockRunning || !isCountdownAtZero(match, nowMs)) return match;
  return { ...match, ...stopClock(match, nowMs), status: 'periodEnd' };
}
