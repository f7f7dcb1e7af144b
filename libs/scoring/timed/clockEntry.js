// An `entry` is a clock reading as the user types it: `{ minutes, seconds }`, both strings.
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { formatReading, getClockRange, getReadingMs, roundReading } from './clock';

export function createClockEntry(match, nowMs) {
  const readingMs = roundReading(match, getReadingMs(match, nowMs));
  const [minutes, seconds] = formatReading(readingMs).split(':');
  return { minutes, seconds };
}

/** Returns 0 for blank `text`, and null when it is not a whole number. */
function parseField(text) {
  const digits = text.normalize('NFKC').trim();
  return /^\d*$/.test(digits) ? Number(digits) : null;
}

/** Returns `{ readingMs }`, or `{ error: 'notNumber' | 'invalidSeconds' | 'outOfRange' }`. */
export function parseClockEntry(match, entry) {
  const minutes = parseField(entry.minutes);
  const seconds = parseField(entry.seconds);
  const isBlank = (entry.minutes + entry.seconds).trim() === '';
  if (isBlank || minutes === null || seconds === null) return { error: 'notNumber' };
  if (seconds * SECOND_MS >= MINUTE_MS) return { error: 'invalidSeconds' };
  const readingMs = minutes * MINUTE_MS + seconds * SECOND_MS;
  const { minMs, maxMs } = getClockRange(match);
  return readingMs < minMs || readingMs > maxMs ? { error: 'outOfRange' } : { readingMs };
}
