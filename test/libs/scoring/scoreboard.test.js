import { getElapsedMs, getSetTableRow } from '../../../libs/scoring/scoreboard';
import {
  applyAt,
  createTennisMatch,
  createTestMatch,
  getTimeMs,
  ONE_SET_ALL,
  playPoints,
  SET_TO_A,
  SIX_ALL
} from './matchBuilders';

describe('getSetTableRow', () => {
  const match = playPoints(`${SET_TO_A}${SIX_ALL}AAAAABBBBBBBAAAA`);

  test('gives the loser of a tiebreak its points as a superscript', () => {
    expect(getSetTableRow(match, 'A')).toEqual([
      { value: 6, superscript: null, isWon: true, isCurrent: false },
      { value: 6, superscript: 5, isWon: false, isCurrent: false },
      { value: 1, superscript: null, isWon: false, isCurrent: true }
    ]);
  });

  test('gives the winner of a tiebreak no superscript', () => {
    expect(getSetTableRow(match, 'B')[1]).toMatchObject({ value: 7, superscript: null });
  });

  test('shows the points of a match tiebreak', () => {
    const points = `${ONE_SET_ALL}${'AB'.repeat(8)}AA`;
    const finished = playPoints(points, createTennisMatch({ finalSet: 'matchTiebreak' }));
    expect(getSetTableRow(finished, 'B')[2]).toEqual({
      value: 8,
      superscript: null,
      isWon: false,
      isCurrent: false
    });
  });
});

describe('elapsed time', () => {
  test('is 0 before the first point', () => {
    expect(getElapsedMs(createTestMatch(), getTimeMs(60))).toBe(0);
  });

  test('runs from the first point', () => {
    expect(getElapsedMs(playPoints('A'), getTimeMs(75))).toBe(75_000);
  });

  test('stops at the end of the match', () => {
    expect(getElapsedMs(applyAt(playPoints('A'), 90, 'endMatch'), getTimeMs(500))).toBe(90_000);
  });

  test('is not negative when the device clock is set back', () => {
    expect(getElapsedMs(playPoints('A'), getTimeMs(-3600))).toBe(0);
  });
});
