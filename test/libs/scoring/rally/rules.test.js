import { shouldChangeEnds } from '../../../../libs/scoring/labels';
import { getResult } from '../../../../libs/scoring/result';
import { getServe } from '../../../../libs/scoring/scoreboard';
import { createTestMatch, listServers, playPoints } from '../matchBuilders';

const MATCHES = {
  volleyball: createTestMatch('volleyball'),
  tableTennis: createTestMatch('tableTennis'),
  badminton: createTestMatch('badminton'),
  badmintonTo15: createTestMatch('badminton', { format: { pointsPerSet: 15 } })
};

/** Returns the points of one set won to zero per letter of `winners`. */
function expandSets(winners, pointCount) {
  return winners.replace(/./g, (team) => team.repeat(pointCount));
}

const TWO_SETS_ALL = expandSets('ABAB', 25);

test.each([
  ['volleyball', '25-23', 1, `${'AB'.repeat(23)}AA`],
  ['volleyball', '25-24', 0, `${'AB'.repeat(24)}A`],
  ['volleyball', '26-24', 1, `${'AB'.repeat(24)}AA`],
  ['volleyball', '25-0 0-25 25-0 0-25 15-14', 2, `${TWO_SETS_ALL}${'AB'.repeat(14)}A`],
  ['volleyball', '25-0 0-25 25-0 0-25 16-14', 3, `${TWO_SETS_ALL}${'AB'.repeat(14)}AA`],
  ['tableTennis', '11-9', 1, `${'AB'.repeat(9)}AA`],
  ['tableTennis', '11-10', 0, `${'AB'.repeat(10)}A`],
  ['tableTennis', '12-10', 1, `${'AB'.repeat(10)}AA`],
  ['badminton', '21-20', 0, `${'AB'.repeat(20)}A`],
  ['badminton', '29-29', 0, 'AB'.repeat(29)],
  ['badminton', '30-29', 1, `${'AB'.repeat(29)}A`],
  ['badmintonTo15', '15-13', 1, `${'AB'.repeat(13)}AA`],
  ['badmintonTo15', '21-20', 1, `${'AB'.repeat(20)}A`]
])('in %s at %s, team A has won %i sets', (name, expectedScore, expectedSetsWon, points) => {
  const match = playPoints(points, MATCHES[name]);
  expect([getResult(match).score, match.scoreA]).toEqual([expectedScore, expectedSetsWon]);
});

test.each([
  ['volleyball', '25-0 25-0 25-0'],
  ['tableTennis', '11-0 11-0 11-0'],
  ['badminton', '21-0 21-0']
])('a %s match ends at %s', (name, expectedScore) => {
  expect(getResult(playPoints('B'.repeat(100), MATCHES[name])).score).toBe(expectedScore);
});

describe('serve', () => {
  test.each(['volleyball', 'badminton'])('goes to the winner of a %s rally', (name) => {
    expect(listServers('ABBAA', MATCHES[name])).toBe('AABBA');
  });

  test('changes every two points in table tennis', () => {
    expect(listServers('AAAAAA', MATCHES.tableTennis)).toBe('AABBAA');
  });

  test('changes every point from 10-10 in table tennis', () => {
    expect(listServers('ABABAB', playPoints('AB'.repeat(9), MATCHES.tableTennis))).toBe('BBABAB');
  });

  test.each([
    ['alternates in', 'volleyball', 25, 'BA'],
    ['alternates in', 'tableTennis', 11, 'BA'],
    ['goes to the last winner in', 'badminton', 21, 'AB']
  ])('of a new set %s %s', (_description, name, pointCount, expected) => {
    const getServer = (winners) =>
      playPoints(expandSets(winners, pointCount), MATCHES[name]).serving;
    expect(getServer('A') + getServer('AB')).toBe(expected);
  });

  test.each([
    ['B', 'left'],
    ['ABB', 'right']
  ])('after "%s" in badminton is from the %s court', (points, expectedCourt) => {
    expect(getServe(playPoints(points, MATCHES.badminton)).court).toBe(expectedCourt);
  });
});

test.each([
  ['volleyball', 'before the first rally', false, ''],
  ['volleyball', 'at 8-0 in set 1', false, 'A'.repeat(8)],
  ['volleyball', 'after set 1', true, expandSets('A', 25)],
  ['volleyball', 'before set 5', false, TWO_SETS_ALL],
  ['volleyball', 'at 8-0 in set 5', true, TWO_SETS_ALL + 'A'.repeat(8)],
  ['volleyball', 'at 8-1 in set 5', false, `${TWO_SETS_ALL}${'A'.repeat(8)}B`],
  ['volleyball', 'at 8-8 in set 5', false, TWO_SETS_ALL + 'AB'.repeat(8)],
  ['tableTennis', 'before game 5', true, expandSets('ABAB', 11)],
  ['tableTennis', 'at 0-5 in game 5', true, `${expandSets('ABAB', 11)}BBBBB`],
  ['badminton', 'at 11-0 in game 3', true, expandSets('AB', 21) + 'A'.repeat(11)],
  ['badmintonTo15', 'at 8-0 in game 3', true, expandSets('AB', 15) + 'A'.repeat(8)]
])('change of ends in %s %s is %s', (name, _description, expected, points) => {
  expect(shouldChangeEnds(playPoints(points, MATCHES[name]))).toBe(expected);
});
