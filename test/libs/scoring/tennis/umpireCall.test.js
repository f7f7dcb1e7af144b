import { getUmpireCall } from '../../../../libs/scoring/tennis/umpireCall';
import { playPoints, SET_TO_A, SIX_ALL } from '../matchBuilders';

test.each([
  ['fifteen love', 'A', 'points', { server: 'fifteen', receiver: 'love' }],
  ['love thirty on team B’s serve', 'AAAAAA', 'points', { server: 'love', receiver: 'thirty' }],
  ['fifteen all', 'AB', 'pointsAll', { points: 'fifteen' }],
  ['deuce', 'AAABBB', 'deuce', {}],
  ['advantage by name', 'AAABBBB', 'advantage', { name: 'Away' }],
  [
    'one zero in a tiebreak',
    `${SIX_ALL}B`,
    'tiebreakLeadToZero',
    { name: 'Away', count: 1, trailing: 0 }
  ],
  [
    'the tiebreak leader first',
    `${SIX_ALL}ABB`,
    'tiebreakLead',
    { name: 'Away', count: 2, trailing: 1 }
  ],
  ['a level tiebreak', `${SIX_ALL}AB`, 'tiebreakAll', { count: 1 }],
  ['a set', `BBBB${SET_TO_A}`, 'set', { name: 'Home', count: 6, trailing: 1 }],
  ['a love set', SET_TO_A, 'setToZero', { name: 'Home', count: 6, trailing: 0 }],
  ['game, set and match', SET_TO_A + SET_TO_A, 'match', { name: 'Home' }]
])('calls %s', (_, points, key, values) => {
  expect(getUmpireCall(playPoints(points))).toEqual([{ key, values }]);
});

test('follows a game with the leader of the set', () => {
  expect(getUmpireCall(playPoints('AAAAAAAABBBB'))).toEqual([
    { key: 'game', values: { name: 'Away' } },
    { key: 'gamesLead', values: { name: 'Home', count: 2, trailing: 1 } }
  ]);
});

test('announces the tiebreak at six games all', () => {
  expect(getUmpireCall(playPoints(SIX_ALL)).map(({ key }) => key)).toEqual([
    'game',
    'gamesAll',
    'tiebreak'
  ]);
});

test('has no call before the first point', () => {
  expect(getUmpireCall(playPoints(''))).toEqual([]);
});
