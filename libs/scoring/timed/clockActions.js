import { getReadingMs, hasClock, isCountdownAtZero, splitReading, stopClock } from './clock';

function startClock(match, { at }) {
  if (!hasClock(match) || match.clockRunning || match.status === 'periodEnd') return null;
  return { clockRunning: true, clockStartedAt: at, status: 'live' };
}

function pauseClock(match, { at }) {
  return match.clockRunning ? { ...stopClock(match, Date.parse(at)), status: 'paused' } : null;
}

/** A countdown corrected to 0:00 ends the period, and any other correction reopens it. */
function correctReading(match, readingMs) {
  const corrected = { ...match, ...splitReading(match, readingMs) };
  const stopped = { ...corrected, clockRunning: false, clockStartedAt: null };
  if (isCountdownAtZero(stopped)) return { ...stopped, status: 'periodEnd' };
  return match.status === 'periodEnd' ? { ...corrected, status: 'paused' } : corrected;
}

function setClock(match, { value, at }) {
  if (!hasClock(match) || !Number.isInteger(value)) return null;
  const { clockMs, injuryMs } = splitReading(match, value);
  const isInRange = clockMs + injuryMs === value;
  if (!isInRange || value === getReadingMs(match, Date.parse(at))) return null;
  return correctReading({ ...match, clockStartedAt: match.clockRunning ? at : null }, value);
}

/** Subtracts the correction instead of restoring the old reading, so time played since is kept. */
function undoSetClock(match, { value, previous }) {
  const correctionMs = value - (previous.clockMs + previous.injuryMs);
  if (previous.status === 'periodEnd') return previous;
  return correctReading(match, match.clockMs + match.injuryMs - correctionMs);
}

/** Returns the clock fields and status that an undo restores: stopped at the action's time. */
export function captureClock(match, { at }) {
  const status = match.clockRunning ? 'paused' : match.status;
  return { ...stopClock(match, Date.parse(at)), status };
}

export const CLOCK_ACTIONS = {
  startClock: { apply: startClock },
  pauseClock: { apply: pauseClock },
  setClock: { apply: setClock, capture: captureClock, undo: undoSetClock }
};
