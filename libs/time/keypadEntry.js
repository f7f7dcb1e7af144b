// An entry is the six digits 'hhmmss'. Keys shift digits in from the right.
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { formatDuration } from './durations';

export const EMPTY_ENTRY = '000000';

function splitEntry(entry) {
  return entry.match(/\d\d/g);
}

/** Digits that do not fit are ignored. */
export function appendDigits(entry, digits) {
  return [...digits].reduce(
    (current, digit) => (current.startsWith('0') ? current.slice(1) + digit : current),
    entry
  );
}

export function deleteLastDigit(entry) {
  return `0${entry.slice(0, -1)}`;
}

/** Returns milliseconds. Minutes and seconds may exceed 59: '009000' is an hour and a half. */
export function parseEntry(entry) {
  const [hours, minutes, seconds] = splitEntry(entry).map(Number);
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}

export function createEntry(durationMs) {
  return formatDuration(durationMs).replaceAll(':', '').padStart(EMPTY_ENTRY.length, '0');
}

export function formatEntry(entry) {
  return splitEntry(entry).join(':');
}
