import {
  formatDuration,
  formatPreciseDuration,
  roundUpToSecond
} from '../../../libs/time/durations';

test.each([
  [0, '00:00'],
  [59999, '00:59'],
  [3599999, '59:59'],
  [3600000, '1:00:00'],
  [86399000, '23:59:59'],
  [360000000, '100:00:00']
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [9, '00:00.00'],
  [70429, '01:10.42'],
  [3600050, '1:00:00.05']
])('formats %i ms with hundredths as %s', (durationMs, expected) => {
  expect(formatPreciseDuration(durationMs)).toBe(expected);
});

test.each([
  [0, 0],
  [1, 1000],
  [1000, 1000]
])('rounds %i ms up to %i ms', (timeMs, expected) => {
  expect(roundUpToSecond(timeMs)).toBe(expected);
});
