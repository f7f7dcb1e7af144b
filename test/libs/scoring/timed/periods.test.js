import { undoAction } from '../../../../libs/scoring/match';
import { getResult } from '../../../../libs/scoring/result';
import { getPeriodLabel, getSetTableRow } from '../../../../libs/scoring/scoreboard';
import { syncClock } from '../../../../libs/scoring/timed/clock';
import { getPeriodOptions } from '../../../../libs/scoring/timed/periods';
import { advancePeriod, applyAt, createTestMatch, getTimeMs, playPoints } from '../matchBuilders';

function runToBuzzer(match) {
  return syncClock(applyAt(match, 0, 'startClock'), getTimeMs(720));
}

function listOptionIds(match) {
  return getPeriodOptions(match).map(({ id }) => id);
}

const FIRST_QUARTER = createTestMatch('basketball');
const FOURTH_QUARTER = advancePeriod(advancePeriod(advancePeriod(FIRST_QUARTER)));
const SECOND_HALF = advancePeriod(createTestMatch('soccer'));

describe('basketball', () => {
  const tiedAtFinalBuzzer = runToBuzzer(FOURTH_QUARTER);
  const overtime = applyAt(tiedAtFinalBuzzer, 730, 'nextPeriod');

  test.each([
    ['during a quarter', ['endPeriod'], FIRST_QUARTER],
    ['after the first quarter', ['nextPeriod'], runToBuzzer(FIRST_QUARTER)],
    ['tied after the fourth quarter', ['overtime', 'draw'], tiedAtFinalBuzzer],
    ['tied after overtime', ['overtime', 'draw'], runToBuzzer(overtime)],
    ['decided after the fourth quarter', ['finish'], runToBuzzer(playPoints('A', FOURTH_QUARTER))]
  ])('%s offers %j', (_description, expected, match) => {
    expect(listOptionIds(match)).toEqual(expected);
  });

  test('a new quarter clears the fouls and keeps the timeouts', () => {
    const match = applyAt(applyAt(FIRST_QUARTER, 0, 'foul', { team: 'A' }), 0, 'timeout', {
      team: 'A'
    });
    expect(advancePeriod(match)).toMatchObject({ period: 2, foulsA: 0, timeoutsA: 1 });
  });

  test('overtime lasts 5:00', () => {
    expect([getPeriodLabel(overtime), overtime.clockMs]).toEqual([
      { type: 'overtime', number: 1 },
      300_000
    ]);
  });

  test('a tie can end as a draw', () => {
    expect(getResult(applyAt(tiedAtFinalBuzzer, 730, 'endMatch')).type).toBe('draw');
  });

  test('a basket after the buzzer counts in the quarter that ended', () => {
    const match = applyAt(playPoints('A', runToBuzzer(FIRST_QUARTER)), 730, 'nextPeriod');
    expect(getSetTableRow(match, 'A').map(({ value }) => value)).toEqual([1, 0]);
  });

  test('a basket after the final buzzer can win the match', () => {
    expect(applyAt(playPoints('B', tiedAtFinalBuzzer), 730, 'endMatch').winner).toBe('B');
  });

  test('undoing the end of a period brings back the period and its time', () => {
    const ended = applyAt(applyAt(FIRST_QUARTER, 0, 'startClock'), 276, 'endPeriod');
    const match = undoAction(undoAction(applyAt(ended, 280, 'nextPeriod')));
    expect(match).toMatchObject({ period: 1, clockMs: 444_000, status: 'paused' });
  });

  test('ending before full time names no winner', () => {
    expect(getResult(applyAt(playPoints('A', FOURTH_QUARTER), 0, 'endMatch'))).toMatchObject({
      type: 'endedEarly',
      score: '1-0'
    });
  });
});

describe('soccer', () => {
  test.each([
    ['AB', 'draw'],
    ['ABB', 'win']
  ])('ending the second half after goals %s is a %s', (goals, expected) => {
    expect(getResult(applyAt(playPoints(goals, SECOND_HALF), 0, 'endPeriod')).type).toBe(expected);
  });

  test('ending the match in second-half injury time is full time', () => {
    const match = applyAt(playPoints('A', SECOND_HALF), 0, 'startClock');
    expect(applyAt(match, 2800, 'endMatch').winner).toBe('A');
  });
});

test('the leader wins when a general match ends', () => {
  expect(applyAt(playPoints('B', createTestMatch('general')), 0, 'endMatch').winner).toBe('B');
});
