import { getResult } from '../../../libs/scoring/result';
import {
  applyAt,
  createTennisMatch,
  createTestMatch,
  expandGames,
  playPoints,
  SET_TO_A,
  SIX_ALL
} from './matchBuilders';

test('a result reads from the winner’s side', () => {
  const points = `${expandGames('ABABABABBB')}${SIX_ALL}BBBBBAAAAAAA${'AB'.repeat(8)}BB`;
  const match = playPoints(points, createTennisMatch({ finalSet: 'matchTiebreak' }));
  expect(getResult(match)).toEqual({
    type: 'win',
    firstName: 'Away',
    secondName: 'Home',
    score: '6-4 6-7(5) [10-8]'
  });
});

test.each([
  ['0-0', ''],
  ['6-0', SET_TO_A],
  ['6-0 0-0 (30-15)', `${SET_TO_A}AAB`],
  ['6-6', SIX_ALL],
  ['6-6 (1-2)', `${SIX_ALL}ABB`]
])('a match ended early at %s keeps that score', (score, points) => {
  expect(getResult(applyAt(playPoints(points), 0, 'endMatch'))).toMatchObject({
    type: 'endedEarly',
    score
  });
});

test('a timed match in progress shows the totals from team A’s side', () => {
  expect(getResult(playPoints('ABB', createTestMatch('soccer')))).toMatchObject({
    type: 'inProgress',
    firstName: 'Home',
    score: '1-2'
  });
});
