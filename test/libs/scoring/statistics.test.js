import { getStatisticRows } from '../../../libs/scoring/statisticRows';
import { computeMomentum, computeStatistics, listGames } from '../../../libs/scoring/statistics';
import { createTennisMatch, createTestMatch, playPoints, SET_TO_A, SIX_ALL } from './matchBuilders';

// A holds to 15, then breaks on the third break point.
const HOLD_AND_BREAK = playPoints('AABAA' + 'AAABBA');
const TIEBREAK_SET = playPoints(SIX_ALL + 'A'.repeat(7));

describe('computeStatistics', () => {
  test('counts the last point of a game as a service point of its server', () => {
    expect(computeStatistics(HOLD_AND_BREAK).A).toMatchObject({
      servicePoints: { won: 4, played: 5 },
      returnPoints: { won: 4, played: 6 }
    });
  });

  test('counts each break point once', () => {
    expect(computeStatistics(HOLD_AND_BREAK).A.breakPoints).toEqual({ won: 1, played: 3 });
  });

  test('counts a no-ad deciding point as a break point', () => {
    const match = playPoints('AAABBBA', createTennisMatch({ noAd: true }));
    expect(computeStatistics(match).B.breakPoints).toEqual({ won: 0, played: 1 });
  });

  test('counts a broken service game as played and not held', () => {
    expect(computeStatistics(HOLD_AND_BREAK).B.serviceGames).toEqual({ won: 0, played: 1 });
  });

  test('finds no break point or service game in a tiebreak', () => {
    expect(computeStatistics(TIEBREAK_SET)).toMatchObject({
      A: { breakPoints: { won: 0, played: 0 } },
      B: { serviceGames: { won: 6, played: 6 } }
    });
  });

  test('continues a streak across games', () => {
    expect(computeStatistics(HOLD_AND_BREAK).A.longestStreak).toBe(5);
  });

  test('limits the points to the requested set', () => {
    expect(computeStatistics(playPoints(`${SET_TO_A}ABB`), 2)).toMatchObject({
      A: { pointsWon: 1 },
      B: { pointsWon: 2 }
    });
  });
});

describe('getStatisticRows', () => {
  const listTexts = (match) => getStatisticRows(match).map(({ id, A, B }) => [id, A.text, B.text]);

  test('formats counts, percentages and fractions', () => {
    expect(listTexts(HOLD_AND_BREAK)).toEqual([
      ['pointsWon', '8', '3'],
      ['servicePoints', '80%', '33%'],
      ['returnPoints', '67%', '20%'],
      ['breakPoints', '1/3', '0/0'],
      ['serviceGames', '1/1', '0/1'],
      ['longestStreak', '5', '2']
    ]);
  });

  test('splits the bar in proportion', () => {
    expect(getStatisticRows(playPoints('AABA'))[0]).toMatchObject({
      A: { share: 0.75 },
      B: { share: 0.25 }
    });
  });

  test('shows a dash and no bar for a percentage of no points', () => {
    expect(getStatisticRows(createTestMatch())[1].A).toEqual({ text: '–', share: 0 });
  });

  test('omits the tennis rows in a rally sport', () => {
    expect(getStatisticRows(createTestMatch('volleyball')).map(({ id }) => id)).toEqual([
      'pointsWon',
      'servicePoints',
      'returnPoints',
      'longestStreak'
    ]);
  });
});

describe('computeMomentum', () => {
  test('follows the lead in points', () => {
    expect(computeMomentum(playPoints('ABBBA'))).toEqual({
      leads: [1, 0, -1, -2, -1],
      maxLead: 2,
      setStartIndexes: []
    });
  });

  test('marks where each later set starts', () => {
    expect(computeMomentum(playPoints(`${SET_TO_A}B`)).setStartIndexes).toEqual([24]);
  });

  test('starts a single set from zero', () => {
    expect(computeMomentum(playPoints(`${SET_TO_A}BB`), 2).leads).toEqual([-1, -2]);
  });
});

describe('listGames', () => {
  test('lists holds and breaks with the score after each', () => {
    expect(listGames(HOLD_AND_BREAK)).toMatchObject([
      { setNumber: 1, games: { a: 1, b: 0 }, server: 'A', winner: 'A', isBreak: false },
      { setNumber: 1, games: { a: 2, b: 0 }, server: 'B', winner: 'A', isBreak: true }
    ]);
  });

  test('lists a tiebreak with its points and no server', () => {
    expect(listGames(TIEBREAK_SET)[12]).toEqual({
      setNumber: 1,
      games: { a: 7, b: 6 },
      server: null,
      winner: 'A',
      isBreak: false,
      tiebreakPoints: { a: 7, b: 0 }
    });
  });
});
