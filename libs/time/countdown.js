// `countdownRemainingMs` is the time that was left at the latest start, pause or checkpoint, or
// null before the start. `countdownEndsAt` is set only while the countdown runs.
import { DAY_MS, SECOND_MS } from '../../constants/time';
import { clampNumber } from '../numbers';

export const MAX_COUNTDOWN_MS = DAY_MS - SECOND_MS;

export function isValidCountdownDuration(durationMs) {
  return Number.isInteger(durationMs) && durationMs >= SECOND_MS && durationMs <= MAX_COUNTDOWN_MS;
}

/** Returns 'idle', 'running', 'paused' or 'finished'. */
export function getCountdownStatus({ countdownEndsAt, countdownRemainingMs }) {
  if (countdownEndsAt !== null) return 'running';
  if (countdownRemainingMs === null) return 'idle';
  return countdownRemainingMs === 0 ? 'finished' : 'paused';
}

/** Never negative, and never above the latest checkpoint, even if the device clock is set back. */
export function getRemainingMs(timer, nowMs) {
  const checkpointMs = timer.countdownRemainingMs ?? timer.countdownTotalMs;
  if (timer.countdownEndsAt === null) return checkpointMs;
  return clampNumber(Date.parse(timer.countdownEndsAt) - nowMs, 0, checkpointMs);
}

export function pauseCountdown(timer, nowMs) {
  if (getCountdownStatus(timer) !== 'running') return timer;
  return { ...timer, countdownEndsAt: null, countdownRemainingMs: getRemainingMs(timer, nowMs) };
}

export function resumeCountdown(timer, nowMs) {
  if (getCountdownStatus(timer) !== 'paused') return timer;
  return { ...timer, countdownEndsAt: new Date(nowMs + timer.countdownRemainingMs).toISOString() };
}

export function resetCountdown(timer) {
  return { ...timer, countdownEndsAt: null, countdownRemainingMs: null };
}

/** Starts a countdown of `durationMs`, replacing any other. */
export function startCountdown(timer, nowMs, durationMs) {
  if (!isValidCountdownDuration(durationMs)) {
    throw new RangeError(
      `durationMs must be an integer from ${SECOND_MS} to ${MAX_COUNTDOWN_MS}, got ${durationMs}`
    );
  }
  return resumeCountdown(
    { ...resetCountdown(timer), countdownTotalMs: durationMs, countdownRemainingMs: durationMs },
    nowMs
  );
}

/** Records the remaining time of a running countdown, which finishes it if none is left. */
export function checkpointCountdown(timer, nowMs) {
  if (getCountdownStatus(timer) !== 'running') return timer;
  return resumeCountdown(pauseCountdown(timer, nowMs), nowMs);
}
