import {
  checkpointStopwatch,
  getElapsedMs,
  listLapRows,
  recordLap,
  resetStopwatch,
  startStopwatch,
  stopStopwatch
} from '../../../libs/time/stopwatch';
import { INITIAL_TIMER } from '../../../libs/time/timerState';

const runningTimer = startStopwatch(INITIAL_TIMER, 0);

function listRanks(laps) {
  return listLapRows(laps).map(({ rank }) => rank);
}

test('time spent stopped does not count', () => {
  const timer = startStopwatch(stopStopwatch(runningTimer, 5000), 60000);

  expect(getElapsedMs(timer, 62000)).toBe(7000);
});

test('starting a running stopwatch keeps its reading', () => {
  expect(getElapsedMs(startStopwatch(runningTimer, 5000), 6000)).toBe(6000);
});

test('a lap lasts from the end of the previous lap', () => {
  expect(recordLap(recordLap(runningTimer, 5000), 12000).laps).toEqual([5000, 7000]);
});

test('laps add up to the reading in hundredths of a second', () => {
  expect(recordLap(recordLap(runningTimer, 5009), 10018).laps).toEqual([5000, 5010]);
});

test.each([
  ['a lap', recordLap],
  ['stopping', stopStopwatch]
])('%s between two ticks does not lower the reading', (_description, applyAction) => {
  const latestTickMs = 4980;

  expect(getElapsedMs(applyAction(runningTimer, 5009), latestTickMs)).toBe(5009);
});

test('resetting clears the reading and the laps', () => {
  expect(resetStopwatch(recordLap(runningTimer, 5000))).toMatchObject({
    stopwatchStartedAt: null,
    stopwatchElapsedMs: 0,
    laps: []
  });
});

describe('when the clock is set back', () => {
  test('the reading is not negative', () => {
    expect(getElapsedMs(runningTimer, -3600000)).toBe(0);
  });

  test('a lap is not negative', () => {
    expect(recordLap(recordLap(runningTimer, 5000), 2000).laps).toEqual([5000, 0]);
  });

  test('the stopwatch continues from its checkpoint', () => {
    const timer = checkpointStopwatch(checkpointStopwatch(runningTimer, 10000), -3600000);

    expect(getElapsedMs(timer, -3595000)).toBe(15000);
  });
});

describe('lap rows', () => {
  test('are listed newest first with running totals', () => {
    expect(listLapRows([20050, 22350])).toMatchObject([
      { number: 2, lapMs: 22350, totalMs: 42400 },
      { number: 1, lapMs: 20050, totalMs: 20050 }
    ]);
  });

  test('mark the fastest and the slowest lap', () => {
    expect(listRanks([20050, 22350, 18900])).toEqual(['fastest', 'slowest', null]);
  });

  test('do not rank a single lap', () => {
    expect(listRanks([20050])).toEqual([null]);
  });
});
