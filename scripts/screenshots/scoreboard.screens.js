import { clearHistory } from '../../libs/scoring/match';
import { openScoreboard, resumeMatch } from '../../test/e2e/support/scoreboard';
import {
  applyAt,
  AWAY,
  createTestMatch,
  expandGames,
  HOME,
  ONE_SET_ALL,
  playPoints,
  SIX_ALL
} from '../../test/libs/scoring/matchBuilders';
import {
  createFinishedMatch,
  playPeriods,
  playRandomPoints
} from '../../test/support/sampleMatches';
import { test } from './fixtures';

const ELAPSED_MS = 102 * 60_000;
const LONG_NAMES = {
  teamA: { name: 'Northumberland Hawks', color: '#FF3B30', players: ['', ''] },
  teamB: { name: 'Westmorland Wanderer', color: '#34E065', players: ['', ''] }
};
const TIEBREAK_SET_TO_A = SIX_ALL + 'AB'.repeat(10) + 'AA';
const TIEBREAK_SET_TO_B = SIX_ALL + 'AB'.repeat(5) + 'BB';
const FOUR_ALL = expandGames('AB'.repeat(4));
const DOUBLES = createTestMatch('tennis', {
  teamA: { ...HOME, players: ['', ''] },
  teamB: { ...AWAY, players: ['', ''] },
  format: { noAd: true, finalSet: 'matchTiebreak' }
});

const LIVE_MATCHES = {
  tennis: playPoints(
    FOUR_ALL + expandGames('AA') + TIEBREAK_SET_TO_B + FOUR_ALL + 'AAAA' + 'ABABA'
  ),
  'tennis-longest': playPoints(
    (TIEBREAK_SET_TO_A + TIEBREAK_SET_TO_B).repeat(2) + SIX_ALL.repeat(2) + 'AAAA' + 'ABABABA',
    createTestMatch('tennis', { ...LONG_NAMES, format: { setsToWin: 3, finalSet: 'advantage' } })
  ),
  'tennis-deciding-point': playPoints(expandGames('BAAAAA') + 'AAABBB', DOUBLES),
  'tennis-match-tiebreak': playPoints(ONE_SET_ALL + 'ABABABAAAAAA', DOUBLES),
  basketball: applyAt(playPeriods(createTestMatch('basketball'), 2, 46), 0, 'setClock', {
    value: 444_000
  }),
  'basketball-longest': applyAt(
    playPoints('AB'.repeat(104), playPeriods(createTestMatch('basketball', LONG_NAMES), 4, 0)),
    0,
    'endPeriod'
  ),
  soccer: applyAt(playPeriods(createTestMatch('soccer'), 2, 2), 0, 'setClock', {
    value: 5_490_000
  }),
  volleyball: playRandomPoints(createTestMatch('volleyball'), 125),
  'table-tennis': playRandomPoints(createTestMatch('tableTennis'), 50),
  badminton: playPoints('AB'.repeat(29), createTestMatch('badminton')),
  general: playRandomPoints(createTestMatch('general', LONG_NAMES), 260)
};

const RESULTS = [
  createFinishedMatch('tennis'),
  applyAt(playPeriods(createTestMatch('basketball'), 4, 51), 6000, 'endPeriod'),
  createFinishedMatch('volleyball', LONG_NAMES),
  applyAt(LIVE_MATCHES.badminton, 1500, 'endMatch'),
  applyAt(playPoints('ABAB', createTestMatch('general')), 600, 'endMatch')
].map((match) => clearHistory({ ...match, id: match.sport }));

function startRecently(match) {
  return { ...match, startedAt: new Date(Date.now() - ELAPSED_MS).toISOString() };
}

test('scoreboard setup', async ({ app, page, captureScreen }) => {
  await openScoreboard(app);
  await captureScreen('scoreboard-setup');
  await page.getByRole('button', { name: /^Standard/ }).click();
  await app.selectOption('Short sets');
  await captureScreen('scoreboard-setup-format');
  await app.pressButton('Done');
  await app.selectOption('Doubles');
  await app.enterText('Second side’s name', '');
  await captureScreen('scoreboard-setup-doubles-error');
  await app.enterText('Second side’s name', LONG_NAMES.teamB.name);
  await app.selectOption('Badminton');
  await app.pressButton('Toss a coin');
  await captureScreen('scoreboard-setup-badminton');
  await app.pressButton('Results');
  await captureScreen('scoreboard-results-empty');
});

test('scoreboard tennis match', async ({ app, captureScreen }) => {
  await openScoreboard(app, [
    startRecently(playPoints(FOUR_ALL + expandGames('AA' + 'ABABAA') + 'ABAA'))
  ]);
  await captureScreen('scoreboard-setup-resume');
  await app.getText('Resume').click();
  await app.pressButton('Point for Home');
  await captureScreen('scoreboard-match-announcement');
  await app.pressButton('Match options');
  await captureScreen('scoreboard-match-menu');
  await app.pressButton('Close');
  await app.pressButton('Stats');
  await captureScreen('scoreboard-match-statistics');
  await app.pressButton('Back');
  await app.pressButton('Full screen');
  await app.getControl('button', 'Point for Home').click({ clickCount: 4 });
  await captureScreen('scoreboard-match-winner');
  await app.pressButton('Match summary');
  await app.getControl('button', 'Rematch').click({ trial: true });
  await captureScreen('scoreboard-match-summary');
  await app.getText('Home breaks').last().scrollIntoViewIfNeeded();
  await captureScreen('scoreboard-match-games');
});

test('scoreboard clock correction', async ({ app, captureScreen }) => {
  await openScoreboard(app);
  await app.selectOption('Basketball');
  await app.pressButton('Start match');
  await app.pressButton('Clock 12:00');
  await app.enterText('Minutes', '13');
  await captureScreen('scoreboard-match-clock-error');
  await app.pressButton('Close');
  await app.pressButton('Match options');
  await app.pressButton('Statistics');
  await captureScreen('scoreboard-match-statistics-empty');
});

for (const [name, match] of Object.entries(LIVE_MATCHES)) {
  test(`scoreboard live ${name}`, async ({ app, captureScreen }) => {
    await resumeMatch(app, startRecently(match));
    await captureScreen(`scoreboard-live-${name}`);
    await app.pressButton('Full screen');
    await captureScreen(`scoreboard-courtside-${name}`);
  });
}

test('scoreboard results', async ({ app, captureScreen }) => {
  await openScoreboard(app, RESULTS);
  await app.pressButton('Results');
  await captureScreen('scoreboard-results');
  for (const sport of ['Tennis', 'Basketball', 'Volleyball', 'General']) {
    await app.getText(sport).click();
    await captureScreen(`scoreboard-summary-${sport.toLowerCase()}`);
    await app.pressButton('Close');
  }
});
