import * as v from 'valibot';
import { DEFAULT_COUNTDOWN_MINUTES } from '../../constants/clock';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { createIntegerSchema, timestampSchema } from '../schemas';
import { checkpointCountdown, MAX_COUNTDOWN_MS } from './countdown';
import { checkpointStopwatch } from './stopwatch';

export const INITIAL_TIMER = {
  countdownTotalMs: DEFAULT_COUNTDOWN_MINUTES * MINUTE_MS,
  countdownRemainingMs: null,
  countdownEndsAt: null,
  stopwatchStartedAt: null,
  stopwatchElapsedMs: 0,
  laps: []
};

export const timerSchema = v.object({
  countdownTotalMs: createIntegerSchema(SECOND_MS, MAX_COUNTDOWN_MS),
  countdownRemainingMs: v.nullable(createIntegerSchema(0, MAX_COUNTDOWN_MS)),
  countdownEndsAt: v.nullable(timestampSchema),
  stopwatchStartedAt: v.nullable(timestampSchema),
  stopwatchElapsedMs: createIntegerSchema(0),
  laps: v.array(createIntegerSchema(0))
});

/**
 * Records both readings at `nowMs`. If the device clock has been set back past the previous
 * checkpoint, both continue from that checkpoint. Returns `timer` itself when neither is running.
 */
export function checkpointTimer(timer, nowMs) {
  return checkpointStopwatch(checkpointCountdown(timer, nowMs), nowMs);
}
