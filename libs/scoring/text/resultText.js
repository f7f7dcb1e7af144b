import { format } from 'date-fns/format';
import { splitDuration } from '../../time/durations';
import { getResult } from '../result';
import { getElapsedMs } from '../scoreboard';

/** Returns the result as it is shared: 'Home def. Away 6-4 6-7(5) [10-8]'. */
export function describeResult(t, match) {
  const { type, ...values } = getResult(match);
  return t(`scoreboard.result.${type}`, values);
}

/** Returns 'Home wins', 'Draw' or 'Ended early'. */
export function describeOutcome(t, match) {
  const { type, firstName } = getResult(match);
  return t(`scoreboard.outcome.${type}`, { name: firstName });
}

export function describeDuration(t, match) {
  const { hours, minutes } = splitDuration(getElapsedMs(match, Date.parse(match.endedAt)));
  if (hours > 0) return t('scoreboard.duration.hours', { hours, minutes });
  return t(`scoreboard.duration.${minutes > 0 ? 'minutes' : 'underMinute'}`, { minutes });
}

export function describeStartTime(t, match) {
  return format(match.startedAt, t('scoreboard.dateFormat'));
}
