import i18n from '../../../../i18n';
import { resolveFormat } from '../../../../libs/scoring/formats';
import { describeFormat } from '../../../../libs/scoring/text/formatText';

test.each([
  ['Best of 3 sets, tiebreak at 6–6', 'tennis', {}],
  ['One set to 4, tiebreak at 4–4, no-ad', 'tennis', { setsToWin: 1, gamesPerSet: 4, noAd: true }],
  ['One match tiebreak to 10', 'tennis', { setsToWin: 1, finalSet: 'matchTiebreak' }],
  ['Best of 3 games to 15, capped at 21', 'badminton', { pointsPerSet: 15 }]
])('describes "%s"', (expectedText, sport, format) => {
  expect(describeFormat(i18n.t, sport, resolveFormat(sport, format))).toBe(expectedText);
});
