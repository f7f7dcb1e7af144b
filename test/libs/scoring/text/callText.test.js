import i18n from '../../../../i18n';
import { describeCall } from '../../../../libs/scoring/text/callText';
import { playPoints, SET_TO_A, SIX_ALL } from '../matchBuilders';

test.each([
  ['love fifteen', 'B'],
  ['fifteen all', 'AB'],
  ['Deuce', 'AAABBB'],
  ['Game, Home. Home leads 1 game to love. Change ends', 'AAAA'],
  ['Game, Away. 6 games all. Tiebreak', SIX_ALL],
  ['1, zero, Away', `${SIX_ALL}B`],
  ['Game and set, Home, 6 games to love', SET_TO_A],
  ['Game, set and match, Home', SET_TO_A + SET_TO_A]
])('calls "%s"', (expectedCall, points) => {
  expect(describeCall(i18n.t, playPoints(points))).toBe(expectedCall);
});
