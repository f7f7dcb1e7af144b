import { launchOnSegment } from '../../test/e2e/support/clock';
import { test } from './fixtures';

const START_TIME_MS = new Date(2027, 0, 9, 21, 41, 7).getTime();

async function pressKeys(app, keys) {
  for (const key of keys) await app.pressButton(key);
}

test.beforeEach(({ page }) => page.clock.setSystemTime(START_TIME_MS));

test('clock', async ({ app, captureScreen }) => {
  await launchOnSegment(app, 'Clock');
  await captureScreen('clock');
  await app.pressButton('Full screen');
  await app.pressButton('Hide controls');
  await captureScreen('clock-full-screen');
});

test('countdown', async ({ app, page, captureScreen }) => {
  await launchOnSegment(app, 'Countdown');
  await pressKeys(app, ['2', '5', '00', '00']);
  await captureScreen('countdown-too-long');
  await pressKeys(app, ['Clear', '9', '0', '00']);
  await captureScreen('countdown-entry');
  await app.pressButton('Start');
  await captureScreen('countdown-running');

  await page.evaluate(() => Object.assign(window.dotglow.notifications, { isAllowed: false }));
  await pressKeys(app, ['Pause', 'Resume', 'Pause']);
  await captureScreen('countdown-paused-notifications-off');
  await pressKeys(app, ['Resume', 'Full screen']);
  await captureScreen('countdown-full-screen');
});

test('finished countdown', async ({ app, page, captureScreen }) => {
  await launchOnSegment(app, 'Countdown');
  await page.evaluate(() =>
    Object.assign(window.dotglow.notifications, { needsExactAlarmPermission: true })
  );
  await app.pressButton('Start');
  await captureScreen('countdown-exact-alarm');

  await pressKeys(app, ['Open settings', 'Reset', '1', 'Start']);
  await app.getText('Time’s up').waitFor();
  await captureScreen('countdown-finished');
  await app.pressButton('Full screen');
  await captureScreen('countdown-finished-full-screen');
});

test('stopwatch', async ({ app, captureScreen }) => {
  await launchOnSegment(app, 'Stopwatch', {
    stopwatchElapsedMs: 70420,
    laps: [20050, 22350, 18900]
  });
  await app.pressButton('Start');
  await captureScreen('stopwatch-running');
  await app.pressButton('Full screen');
  await captureScreen('stopwatch-full-screen');
});

test('long stopwatch', async ({ app, captureScreen }) => {
  const laps = Array.from({ length: 1000 }, (_lap, index) => 40000 + ((index * 7919) % 5000));
  await launchOnSegment(app, 'Stopwatch', { stopwatchElapsedMs: 42600000, laps });
  await captureScreen('stopwatch-hours');
  await app.pressButton('Reset');
  await captureScreen('stopwatch-empty');
});
