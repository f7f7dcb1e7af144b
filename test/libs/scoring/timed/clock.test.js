import { canUndo, undoAction } from '../../../../libs/scoring/match';
import { formatClock, getInjuryMinute, syncClock } from '../../../../libs/scoring/timed/clock';
import { applyAt, createTestMatch, getTimeMs } from '../matchBuilders';

const BASKETBALL = applyAt(createTestMatch('basketball'), 0, 'startClock');
const SOCCER = applyAt(createTestMatch('soccer'), 0, 'startClock');

function formatAt(match, seconds) {
  return formatClock(match, getTimeMs(seconds));
}

describe('basketball clock', () => {
  test.each([
    [0, '12:00'],
    [276, '07:24'],
    [719.9, '00:01'],
    [720, '00:00'],
    [9000, '00:00']
  ])('after %d s reads %s', (seconds, expected) => {
    expect(formatAt(BASKETBALL, seconds)).toBe(expected);
  });

  test('does not count the time while paused', () => {
    const resumed = applyAt(applyAt(BASKETBALL, 10, 'pauseClock'), 100, 'startClock');
    expect(formatAt(resumed, 105)).toBe('11:45');
  });

  test('starts and pauses without using an undo step', () => {
    expect(canUndo(applyAt(BASKETBALL, 10, 'pauseClock'))).toBe(false);
  });

  test('needs no sync while time remains', () => {
    expect(syncClock(BASKETBALL, getTimeMs(719))).toBe(BASKETBALL);
  });

  test('ends the period when it ran out while the app was closed', () => {
    const reloaded = JSON.parse(JSON.stringify(BASKETBALL));
    expect(syncClock(reloaded, getTimeMs(9000))).toMatchObject({
      status: 'periodEnd',
      period: 1,
      clockMs: 0,
      clockRunning: false
    });
  });

  test('cannot be started after the buzzer', () => {
    expect(applyAt(BASKETBALL, 800, 'startClock')).toBe(BASKETBALL);
  });

  test('is not rewound by undoing a score', () => {
    const scored = applyAt(BASKETBALL, 30, 'score', { team: 'A', value: 3 });
    expect(formatAt(undoAction(scored), 60)).toBe('11:00');
  });
});

describe('clock correction', () => {
  const corrected = applyAt(BASKETBALL, 60, 'setClock', { value: 300_000 });

  test('a running clock continues from the new reading', () => {
    expect(formatAt(corrected, 70)).toBe('04:50');
  });

  test('undo keeps the time played since', () => {
    expect(formatAt(undoAction(applyAt(corrected, 70, 'pauseClock')), 500)).toBe('10:50');
  });

  test('time added after the buzzer reopens the period', () => {
    expect(applyAt(BASKETBALL, 800, 'setClock', { value: 2000 })).toMatchObject({
      status: 'paused',
      clockMs: 2000
    });
  });

  test('0:00 ends the period', () => {
    expect(applyAt(BASKETBALL, 60, 'setClock', { value: 0 }).status).toBe('periodEnd');
  });

  test.each([-1000, 721_000, NaN])('%d ms is ignored', (value) => {
    expect(applyAt(BASKETBALL, 60, 'setClock', { value })).toBe(BASKETBALL);
  });
});

describe('soccer clock', () => {
  const halfTime = applyAt(SOCCER, 2820, 'endPeriod');
  const secondHalf = applyAt(applyAt(halfTime, 3600, 'nextPeriod'), 3600, 'startClock');

  test.each([
    ['44:59', 0, SOCCER, 2699],
    ['45:00', 1, SOCCER, 2700],
    ['45:00', 2, SOCCER, 2760],
    ['45:00', 0, secondHalf, 3600],
    ['89:59', 0, secondHalf, 6299],
    ['90:00', 4, secondHalf, 6500]
  ])('reads %s in injury minute %i', (expectedText, expectedMinute, match, seconds) => {
    expect([formatAt(match, seconds), getInjuryMinute(match, getTimeMs(seconds))]).toEqual([
      expectedText,
      expectedMinute
    ]);
  });

  test('stores injury time when paused', () => {
    expect(applyAt(SOCCER, 2790, 'pauseClock')).toMatchObject({
      clockMs: 2_700_000,
      injuryMs: 90_000
    });
  });
});

describe('general clock', () => {
  test('is off by default', () => {
    const match = createTestMatch('general');
    expect(applyAt(match, 0, 'startClock')).toBe(match);
  });

  test('counts up when enabled', () => {
    const match = applyAt(
      createTestMatch('general', { format: { hasClock: true } }),
      0,
      'startClock'
    );
    expect(formatAt(match, 3725)).toBe('62:05');
  });
});

test.each([
  ['12:00', BASKETBALL],
  ['00:00', SOCCER]
])('a clock started at %s stays there when the device clock is set back', (expected, match) => {
  expect(formatAt(match, -3600)).toBe(expected);
});
