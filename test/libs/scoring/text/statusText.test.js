import i18n from '../../../../i18n';
import {
  describeClockPeriod,
  describeNextPoint,
  describeServeRole
} from '../../../../libs/scoring/text/statusText';
import {
  applyAt,
  createTennisMatch,
  createTestMatch,
  expandGames,
  HOME,
  playPoints,
  SIX_ALL
} from '../matchBuilders';

const { t } = i18n;

test.each([
  ['Home to serve', ''],
  ['2 break points · Away', 'ABBB'],
  ['Advantage Away · Break point', 'AAABBBB'],
  ['Change ends · Tiebreak', `${SIX_ALL}ABABAB`],
  ['Tiebreak · 5 set points · Home', `${SIX_ALL}BAAAAAA`]
])('describes the next point as "%s"', (expectedText, points) => {
  expect(describeNextPoint(t, playPoints(points)).text).toBe(expectedText);
});

test('names each team beside its own label on a deciding point', () => {
  const match = playPoints(`${expandGames('BAAAAA')}AAABBB`, createTennisMatch({ noAd: true }));
  expect(describeNextPoint(t, match).text).toBe(
    'Deciding point · Set point Home · Break point Away'
  );
});

test('names neither team when both have the same label', () => {
  const match = playPoints('AB'.repeat(29), createTestMatch('badminton'));
  expect(describeNextPoint(t, match).text).toBe('Deciding point · Game point');
});

test('numbers an unnamed doubles partner', () => {
  const match = createTestMatch('tennis', { teamA: { ...HOME, players: ['', ''] } });
  expect(describeServeRole(t, match, 'A')).toBe('Deuce court\nPlayer 1');
});

test('keeps a name that looks like a translation placeholder', () => {
  const match = createTestMatch('tennis', { teamA: { ...HOME, name: '{{text}} $t(x) $&' } });
  expect(describeNextPoint(t, playPoints('AAABBBA', match)).text).toBe(
    'Advantage {{text}} $t(x) $&'
  );
});

test('calls the end of the first half half-time', () => {
  expect(describeClockPeriod(t, applyAt(createTestMatch('soccer'), 0, 'endPeriod'))).toBe(
    'Half-time'
  );
});
