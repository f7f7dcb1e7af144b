// `stopwatchElapsedMs` is the reading at `stopwatchStartedAt`, which is null while stopped.
// `laps` holds the duration of each completed lap, oldest first.
import { roundDownToHundredth } from './durations';

/** Returns 'idle', 'running' or 'stopped'. */
export function getStopwatchStatus({ stopwatchStartedAt, stopwatchElapsedMs }) {
  if (stopwatchStartedAt !== null) return 'running';
  return stopwatchElapsedMs === 0 ? 'idle' : 'stopped';
}

/** Never below the latest checkpoint, even if the device clock is set back. */
export function getElapsedMs({ stopwatchStartedAt, stopwatchElapsedMs }, nowMs) {
  if (stopwatchStartedAt === null) return stopwatchElapsedMs;
  return stopwatchElapsedMs + Math.max(0, nowMs - Date.parse(stopwatchStartedAt));
}

export function startStopwatch(timer, nowMs) {
  if (getStopwatchStatus(timer) === 'running') return timer;
  return { ...timer, stopwatchStartedAt: new Date(nowMs).toISOString() };
}

export function stopStopwatch(timer, nowMs) {
  return { ...timer, stopwatchStartedAt: null, stopwatchElapsedMs: getElapsedMs(timer, nowMs) };
}

export function resetStopwatch(timer) {
  return { ...timer, stopwatchStartedAt: null, stopwatchElapsedMs: 0, laps: [] };
}

/** Records the reading of a running stopwatch. */
export function checkpointStopwatch(timer, nowMs) {
  if (getStopwatchStatus(timer) !== 'running') return timer;
  return startStopwatch(stopStopwatch(timer, nowMs), nowMs);
}

export function sumLaps(laps) {
  return laps.reduce((sum, lapMs) => sum + lapMs, 0);
}

/** A lap is stored at the displayed precision, so that the displayed laps add up to their total. */
export function recordLap(timer, nowMs) {
  const lapMs = roundDownToHundredth(getElapsedMs(timer, nowMs)) - sumLaps(timer.laps);
  return { ...checkpointStopwatch(timer, nowMs), laps: [...timer.laps, lapMs] };
}

/**
 * Returns `{ number, lapMs, totalMs, rank }` for each lap, newest first. `rank` is 'fastest',
 * 'slowest' or null; no lap is ranked while all are equal.
 */
export function listLapRows(laps) {
  const fastestMs = Math.min(...laps);
  const slowestMs = Math.max(...laps);

  function getRank(lapMs) {
    if (fastestMs === slowestMs) return null;
    if (lapMs === fastestMs) return 'fastest';
    return lapMs === slowestMs ? 'slowest' : null;
  }

  let totalMs = 0;
  const rows = laps.map((lapMs, index) => {
    totalMs += lapMs;
    return { number: index + 1, lapMs, totalMs, rank: getRank(lapMs) };
  });
  return rows.reverse();
}
