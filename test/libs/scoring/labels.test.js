import { getLabels, getLastDecision } from '../../../libs/scoring/labels';
import {
  applyAt,
  createTennisMatch,
  createTestMatch,
  expandGames,
  ONE_SET_ALL,
  playPoints,
  SET_TO_A,
  SIX_ALL,
  WHOLE_MATCH
} from './matchBuilders';

const FIVE_LOVE = expandGames('AAAAA');

describe('getLabels', () => {
  test.each([
    ['the server at 40-0', 'AAA', []],
    ['30-30', 'AABB', []],
    ['40-40', 'AAABBB', [{ type: 'deuce' }]],
    ['a lost advantage', 'AAABBBAB', [{ type: 'deuce' }]],
    ['advantage server', 'AAABBBA', [{ type: 'advantage', team: 'A' }]],
    [
      'advantage receiver',
      'AAABBBB',
      [
        { type: 'advantage', team: 'B' },
        { type: 'breakPoint', team: 'B', count: 1 }
      ]
    ],
    ['0-40', 'BBB', [{ type: 'breakPoint', team: 'B', count: 3 }]],
    ['5-0, 40-15', `${FIVE_LOVE}AAAB`, [{ type: 'setPoint', team: 'A', count: 2 }]],
    ['6-0 5-0, 40-0', `${SET_TO_A}${FIVE_LOVE}AAA`, [{ type: 'matchPoint', team: 'A', count: 3 }]],
    ['0-3 in a tiebreak', `${SIX_ALL}BBB`, [{ type: 'tiebreak' }]],
    [
      '2-6 in a tiebreak',
      `${SIX_ALL}AABBBBBB`,
      [{ type: 'tiebreak' }, { type: 'setPoint', team: 'B', count: 4 }]
    ],
    ['a finished match', WHOLE_MATCH, []]
  ])('labels %s', (_description, points, expected) => {
    expect(getLabels(playPoints(points))).toEqual(expected);
  });

  test('0-40 is four break points in no-ad', () => {
    expect(getLabels(playPoints('BBB', createTennisMatch({ noAd: true })))).toEqual([
      { type: 'breakPoint', team: 'B', count: 4 }
    ]);
  });

  test('a no-ad deciding point can be both a set point and a break point', () => {
    const match = playPoints(`BBBB${FIVE_LOVE}AAABBB`, createTennisMatch({ noAd: true }));
    expect(getLabels(match)).toEqual([
      { type: 'decidingPoint' },
      { type: 'setPoint', team: 'A', count: 1 },
      { type: 'breakPoint', team: 'B', count: 1 }
    ]);
  });

  test('a match tiebreak has its own label', () => {
    const match = playPoints(ONE_SET_ALL, createTennisMatch({ finalSet: 'matchTiebreak' }));
    expect(getLabels(match)).toEqual([{ type: 'matchTiebreak' }]);
  });

  test.each([
    ['volleyball', '24-22', `${'AB'.repeat(22)}AA`, [{ type: 'setPoint', team: 'A', count: 2 }]],
    ['volleyball', '24-24', 'AB'.repeat(24), [{ type: 'deuce' }]],
    ['tableTennis', '0-10', 'B'.repeat(10), [{ type: 'gamePoint', team: 'B', count: 10 }]],
    [
      'badminton',
      '0-21 29-29',
      'B'.repeat(21) + 'AB'.repeat(29),
      [
        { type: 'decidingPoint' },
        { type: 'matchPoint', team: 'B', count: 1 },
        { type: 'gamePoint', team: 'A', count: 1 }
      ]
    ]
  ])('labels %s at %s', (sport, _description, points, expected) => {
    expect(getLabels(playPoints(points, createTestMatch(sport)))).toEqual(expected);
  });
});

describe('getLastDecision', () => {
  test.each([
    ['no point', '', null],
    ['a point within a game', 'AAAAB', null],
    ['a game', 'BBBB', { type: 'game', team: 'B' }],
    ['a set', SET_TO_A, { type: 'set', team: 'A' }],
    ['the match', WHOLE_MATCH, { type: 'match', team: 'A' }]
  ])('describes %s', (_description, points, expected) => {
    expect(getLastDecision(playPoints(points))).toEqual(expected);
  });

  test('calls a table tennis set a game', () => {
    expect(getLastDecision(playPoints('A'.repeat(11), createTestMatch('tableTennis')))).toEqual({
      type: 'game',
      team: 'A'
    });
  });

  test('is null after ending early', () => {
    expect(getLastDecision(applyAt(playPoints('AAAA'), 0, 'endMatch'))).toBeNull();
  });
});
