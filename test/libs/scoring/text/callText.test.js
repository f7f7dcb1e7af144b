import i18n from '../../../../i18n';
import { describeCall } from '../../../../libs/scoring/text/callText';
import {
  createTennisMatch,
  expandGames,
  ONE_SET_ALL,
  playPoints,
  SET_TO_A,
  SET_TO_B,
  SIX_ALL
} from '../matchBuilders';

function getCall(points, format) {
  return describeCall(i18n.t, playPoints(points, createTennisMatch(format)));
}

test.each([
  ['fifteen love', 'A'],
  ['fifteen all', 'AB'],
  ['Deuce', 'AAABBB'],
  ['Advantage Away', 'AAABBBB'],
  ['Game, Home. First game. Change ends', 'AAAA'],
  ['Game, Away. 1 game all', expandGames('AB')],
  ['Game, Home. Home leads 2 games to love', expandGames('AA')],
  ['Game, Away. Home leads 2 games to 1. Change ends', expandGames('AAB')],
  ['Game, Away. 6 games all. Tiebreak', SIX_ALL],
  ['1, zero, Away', `${SIX_ALL}B`],
  ['2, 1, Away', `${SIX_ALL}ABB`],
  ['3 all. Change ends', `${SIX_ALL}ABABAB`],
  ['Game and first set, Home, 6 games to love', SET_TO_A],
  ['Game and first set, Away, 7 games to 6. Change ends', `${SIX_ALL}BBBBBBB`],
  ['Game and second set, Away, 6 games to love. 1 set all', ONE_SET_ALL],
  ['Game, set and match, Home, 2 sets to love. 6, 1. 6, love', `BBBB${SET_TO_A}${SET_TO_A}`],
  ['Game, set and match, Away, 2 sets to 1. love, 6. 6, love. 6, love', ONE_SET_ALL + SET_TO_B]
])('calls "%s"', (expectedCall, points) => {
  expect(getCall(points)).toBe(expectedCall);
});

test('calls the points of team B first while it serves', () => {
  expect(getCall('AAAAAA')).toBe('love thirty');
});

test('calls the deciding point of a no-ad game', () => {
  expect(getCall('AAABBB', { noAd: true })).toBe('Deuce. Deciding point, receiver’s choice');
});

test('calls the lead in sets', () => {
  expect(getCall(SET_TO_A + ONE_SET_ALL, { setsToWin: 3 })).toBe(
    'Game and third set, Away, 6 games to love. Home leads 2 sets to 1'
  );
});

test('announces a match tiebreak', () => {
  expect(getCall(ONE_SET_ALL, { finalSet: 'matchTiebreak' })).toBe(
    'Game and second set, Away, 6 games to love. 1 set all. Match tiebreak'
  );
});

test('calls the points of a match tiebreak in the final score', () => {
  expect(getCall(`${ONE_SET_ALL}${'AB'.repeat(8)}AA`, { finalSet: 'matchTiebreak' })).toBe(
    'Game, set and match, Home, 2 sets to 1. 6, love. love, 6. 10, 8'
  );
});

test('omits the count of sets after a one-set match', () => {
  expect(getCall(SET_TO_A, { setsToWin: 1 })).toBe('Game, set and match, Home. 6, love');
});
