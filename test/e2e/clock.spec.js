import { launchOnSegment } from './support/clock';
import { expect, test } from './support/fixtures';

const START_TIME_MS = new Date(2027, 0, 9, 12).getTime();

function setPageVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('acceptance check 8: stopwatch in background', async ({ app, page }) => {
  await page.clock.setFixedTime(START_TIME_MS);
  await launchOnSegment(app, 'Stopwatch');
  await app.pressButton('Start');
  await page.clock.setFixedTime(START_TIME_MS + 10000);

  await setPageVisibility(page, 'hidden');
  await page.clock.setFixedTime(START_TIME_MS + 70000);
  await setPageVisibility(page, 'visible');

  await expect(app.getControl('timer', '01:10.00')).toBeVisible();
});

test('the end of a countdown is announced on another tab', async ({ app, page }) => {
  await page.clock.install();
  await launchOnSegment(app, 'Countdown');
  await app.pressButton('Start');
  await app.openTab('Settings');

  await page.clock.fastForward('05:00');

  await expect(app.getText('Time’s up. Your countdown has finished.')).toBeVisible();
});
