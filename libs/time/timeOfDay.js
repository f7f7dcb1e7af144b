import { format } from 'date-fns/format';

/** Returns the parts of a clock face in local time. `period` is 'AM', 'PM', or null when `is24Hour`. */
export function getClockFace(timeMs, is24Hour) {
  return {
    digits: format(timeMs, is24Hour ? 'HH:mm' : 'h:mm').padStart('HH:mm'.length),
    seconds: format(timeMs, 'ss'),
    period: is24Hour ? null : format(timeMs, 'a'),
    date: format(timeMs, 'EEEE d MMMM')
  };
}

/** Returns '21:41' or '9:41 PM'. */
export function formatTimeOfDay(timeMs, is24Hour) {
  return format(timeMs, is24Hour ? 'HH:mm' : 'h:mm a');
}
