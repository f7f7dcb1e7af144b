import { shouldChangeEnds } from '../../../../libs/scoring/labels';
import { getResult } from '../../../../libs/scoring/result';
import { formatPoints, getServe } from '../../../../libs/scoring/scoreboard';
import {
  createTennisMatch,
  createTestMatch,
  expandGames,
  FIVE_ALL,
  listServers,
  ONE_SET_ALL,
  playPoints,
  SET_TO_A,
  SIX_ALL,
  WHOLE_MATCH
} from '../matchBuilders';

describe('games', () => {
  test.each([
    ['', '0', '0'],
    ['A', '15', '0'],
    ['ABB', '15', '30'],
    ['AAABBB', '40', '40'],
    ['AAABBBA', 'Ad', '40'],
    ['AAABBBAB', '40', '40'],
    ['AAABBBABB', '40', 'Ad']
  ])('points "%s" read %s-%s', (points, expectedA, expectedB) => {
    const match = playPoints(points);
    expect([formatPoints(match, 'A'), formatPoints(match, 'B')]).toEqual([expectedA, expectedB]);
  });

  test('the first point at 6-6 reads 0-1', () => {
    const match = playPoints(`${SIX_ALL}B`);
    expect([formatPoints(match, 'A'), formatPoints(match, 'B')]).toEqual(['0', '1']);
  });
});

describe('formats', () => {
  const sevenPoints = 'A'.repeat(7);

  test.each([
    ['a game from deuce takes two points in a row', {}, 'AAABBBAA', '1-0', 0],
    ['a no-ad game ends on the point after deuce', { noAd: true }, 'AAABBBB', '0-1', 0],
    ['a set goes on at 6-5', {}, `${FIVE_ALL}AAAA`, '6-5', 0],
    ['a set ends at 7-5', {}, FIVE_ALL + expandGames('AA'), '7-5', 1],
    ['a tiebreak ends at 7 points', {}, SIX_ALL + sevenPoints, '7-6(0)', 1],
    ['a tiebreak needs two clear points', {}, `${SIX_ALL}${'AB'.repeat(9)}AA`, '7-6(9)', 1],
    [
      'no-ad does not shorten a tiebreak',
      { noAd: true },
      `${SIX_ALL}${'AB'.repeat(6)}A`,
      '6-6 (7-6)',
      0
    ],
    ['a short set ends at 4-2', { gamesPerSet: 4 }, expandGames('ABABAA'), '4-2', 1],
    [
      'a short set has its tiebreak at 4-4',
      { gamesPerSet: 4 },
      expandGames('ABABABAB') + sevenPoints,
      '5-4(0)',
      1
    ],
    [
      'a short set can have its tiebreak at 3-3',
      { gamesPerSet: 4, tiebreakAt: 3 },
      expandGames('ABABAB') + sevenPoints,
      '4-3(0)',
      1
    ],
    [
      'a 10-point final tiebreak leaves earlier sets at 7',
      { finalSet: 'tiebreak10' },
      SIX_ALL + sevenPoints,
      '7-6(0)',
      1
    ],
    [
      'a 10-point final tiebreak goes on at 9-0',
      { finalSet: 'tiebreak10' },
      ONE_SET_ALL + SIX_ALL + 'A'.repeat(9),
      '6-0 0-6 6-6 (9-0)',
      1
    ],
    [
      'an advantage final set keeps earlier tiebreaks',
      { finalSet: 'advantage' },
      SIX_ALL + sevenPoints,
      '7-6(0)',
      1
    ],
    [
      'an advantage final set can end 70-68',
      { finalSet: 'advantage' },
      ONE_SET_ALL + expandGames(`${'AB'.repeat(68)}AA`),
      '6-0 0-6 70-68',
      2
    ],
    [
      'a match tiebreak can be the whole match',
      { setsToWin: 1, finalSet: 'matchTiebreak' },
      'A'.repeat(10),
      '[10-0]',
      1
    ]
  ])('%s', (_description, format, points, expectedScore, expectedSetsWon) => {
    const match = playPoints(points, createTennisMatch(format));
    expect([getResult(match).score, match.scoreA]).toEqual([expectedScore, expectedSetsWon]);
  });

  test.each([1, 2, 3])('the match ends when a team has won setsToWin = %i sets', (setsToWin) => {
    const match = playPoints(SET_TO_A.repeat(4), createTennisMatch({ setsToWin }));
    expect(match).toMatchObject({ status: 'finished', winner: 'A', scoreA: setsToWin });
  });

  test('sets ends with the set in progress', () => {
    expect(playPoints(SET_TO_A).sets).toEqual([
      { a: 6, b: 0 },
      { a: 0, b: 0 }
    ]);
  });

  test('a match tiebreak counts as a 1-0 set', () => {
    const match = playPoints(
      ONE_SET_ALL + 'B'.repeat(10),
      createTennisMatch({ finalSet: 'matchTiebreak' })
    );
    expect(match.sets.slice(2)).toEqual([{ a: 0, b: 1 }]);
  });
});

describe('serve', () => {
  test('alternates by game from the chosen first server', () => {
    const match = createTestMatch('tennis', { firstServer: 'B' });
    expect(listServers(expandGames('AAA'), match)).toBe('BBBBAAAABBBB');
  });

  test('runs A BB AA BB in a tiebreak', () => {
    expect(listServers('ABABABABA', playPoints(SIX_ALL))).toBe('ABBAABBAA');
  });

  test.each([
    ['6-3', expandGames('ABABABAAA'), 'B'],
    ['7-5', FIVE_ALL + expandGames('AA'), 'A']
  ])('keeps alternating after a %s set', (_description, points, expectedServer) => {
    expect(playPoints(points).serving).toBe(expectedServer);
  });

  test.each([0, 1, 2, 3, 4, 5])('passes to the first receiver of a 7-%i tiebreak', (lostCount) => {
    expect(playPoints(SIX_ALL + 'B'.repeat(lostCount) + 'A'.repeat(7)).serving).toBe('B');
  });

  test.each([
    ['', 'deuce'],
    ['A', 'ad'],
    ['AAABBB', 'deuce'],
    ['AAABBBB', 'ad']
  ])('after "%s" is from the %s court', (points, expectedCourt) => {
    expect(getServe(playPoints(points))).toEqual({ team: 'A', court: expectedCourt, player: null });
  });

  test('goes to the court of the receiver’s choice on a deciding point', () => {
    expect(getServe(playPoints('AAABBB', createTennisMatch({ noAd: true }))).court).toBe(
      'receiverChoice'
    );
  });

  test('is null after the match', () => {
    expect(getServe(playPoints(WHOLE_MATCH))).toBeNull();
  });
});

test.each([
  ['before the first point', false, ''],
  ['after game 1', true, 'AAAA'],
  ['during game 2', false, 'AAAAB'],
  ['after game 2', false, expandGames('AB')],
  ['at the first deuce', false, 'AAABBB'],
  ['after a 6-3 set', true, expandGames('ABABABAAA')],
  ['after a 6-4 set', false, expandGames('ABABABABAA')],
  ['after game 1 of the second set', true, `${SET_TO_A}AAAA`],
  ['at the start of a tiebreak', false, SIX_ALL],
  ['after 5 tiebreak points', false, `${SIX_ALL}ABABA`],
  ['after 6 tiebreak points', true, `${SIX_ALL}ABABAB`],
  ['after 12 tiebreak points', true, SIX_ALL + 'AB'.repeat(6)],
  ['after a 7-6 set', true, SIX_ALL + 'A'.repeat(7)],
  ['after the match', false, `${SET_TO_A}BBBB${SET_TO_A}`]
])('change of ends %s is %s', (_description, expected, points) => {
  expect(shouldChangeEnds(playPoints(points))).toBe(expected);
});
