import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';

const HUNDREDTH_MS = 10;

export function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

export function splitDuration(durationMs) {
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS)
  };
}

export function roundUpToSecond(timeMs) {
  return Math.ceil(timeMs / SECOND_MS) * SECOND_MS;
}

export function roundDownToHundredth(durationMs) {
  return durationMs - (durationMs % HUNDREDTH_MS);
}

/** Returns 'mm:ss', or 'h:mm:ss' from one hour. Fractions of a second are dropped. */
export function formatDuration(durationMs) {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const text = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${text}` : text;
}

export function formatHundredths(durationMs) {
  return padTwoDigits(Math.floor((durationMs % SECOND_MS) / HUNDREDTH_MS));
}

/** Returns formatDuration's text with hundredths of a second, such as '01:10.42'. */
export function formatPreciseDuration(durationMs) {
  return `${formatDuration(durationMs)}.${formatHundredths(durationMs)}`;
}
