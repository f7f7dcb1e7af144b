import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns `{ period }`: 'today', 'yesterday', or 'earlier' with a formatted `date`. */
export function describeEditDate(updatedAt, nowMs) {
  const dayCount = differenceInCalendarDays(nowMs, updatedAt);
  if (dayCount === 0) return { period: 'today' };
  if (dayCount === 1) return { period: 'yesterday' };
  const dateFormat = isSameYear(nowMs, updatedAt) ? 'd MMM' : 'd MMM yyyy';
  return { period: 'earlier', date: format(updatedAt, dateFormat) };
}
