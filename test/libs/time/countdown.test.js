import {
  checkpointCountdown,
  getCountdownStatus,
  getRemainingMs,
  pauseCountdown,
  resetCountdown,
  resumeCountdown,
  startCountdown
} from '../../../libs/time/countdown';
import { INITIAL_TIMER } from '../../../libs/time/timerState';

const runningTimer = startCountdown(INITIAL_TIMER, 0, 60000);

test('the remaining time follows the clock', () => {
  expect(getRemainingMs(runningTimer, 15000)).toBe(45000);
});

test('the remaining time stops at zero', () => {
  expect(getRemainingMs(runningTimer, 90000)).toBe(0);
});

test('a paused countdown holds its time', () => {
  expect(getRemainingMs(pauseCountdown(runningTimer, 15000), 500000)).toBe(45000);
});

test('resuming moves the end by the length of the pause', () => {
  const timer = resumeCountdown(pauseCountdown(runningTimer, 15000), 25000);

  expect(timer.countdownEndsAt).toBe('1970-01-01T00:01:10.000Z');
});

test('resetting restores the full duration', () => {
  expect(getRemainingMs(resetCountdown(runningTimer), 15000)).toBe(60000);
});

test('a checkpoint before the end keeps the end time', () => {
  expect(checkpointCountdown(runningTimer, 59999).countdownEndsAt).toBe('1970-01-01T00:01:00.000Z');
});

test('a checkpoint at the end finishes the countdown', () => {
  expect(getCountdownStatus(checkpointCountdown(runningTimer, 60000))).toBe('finished');
});

test('a checkpoint leaves a paused countdown paused', () => {
  const timer = checkpointCountdown(pauseCountdown(runningTimer, 15000), 20000);

  expect(getCountdownStatus(timer)).toBe('paused');
});

test('setting the clock back adds no time', () => {
  expect(getRemainingMs(runningTimer, -3600000)).toBe(60000);
});

test('the countdown continues from its checkpoint after the clock is set back', () => {
  const timer = checkpointCountdown(checkpointCountdown(runningTimer, 15000), -3600000);

  expect(getRemainingMs(timer, -3595000)).toBe(40000);
});

test.each([0, 999, 1000.5, 86400000, NaN])('rejects a duration of %d ms', (durationMs) => {
  expect(() => startCountdown(INITIAL_TIMER, 0, durationMs)).toThrow(RangeError);
});
