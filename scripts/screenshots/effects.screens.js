import { readFileSync } from 'node:fs';
import strings from '../../locales/en/effects.json';
import {
  computeBrightness,
  dragSliderToEnd,
  openEffects,
  startEffect,
  tapEffect
} from '../../test/e2e/support/effects';
import { expect } from '../../test/e2e/support/fixtures';
import { test } from './fixtures';

const THUMBNAIL_COUNT = Object.keys(strings.names).length;
/** These are dark between flashes, so they are captured again until the picture is this bright. */
const MIN_BRIGHTNESS = { beatFlash: 25, police: 30, strobe: 200, volumeWave: 30 };

test('effects tab', async ({ app, page, captureScreen }) => {
  await app.launch();
  await app.openTab('Effects');
  await app.selectOption('Breathing');
  await page
    .getByRole('radiogroup')
    .locator('img')
    .nth(THUMBNAIL_COUNT - 1)
    .waitFor();
  await captureScreen('effects');

  await app.selectOption('Beat flash');
  await dragSliderToEnd(page, 'Frequency');
  await captureScreen('effects-fast');

  await page.context().grantPermissions(['microphone']);
  await app.pressButton('Start beat flash');
  await captureScreen('effects-warning');

  await app.answerDialog('Continue');
  await tapEffect(page);
  await captureScreen('effects-paused');
});

test('effects without a microphone', async ({ app, page, captureScreen }) => {
  await openEffects(app, page, { permissions: [] });
  await app.selectOption('Volume wave');
  await app.getText('Microphone needed').waitFor();
  await captureScreen('effects-microphone-denied');

  await openEffects(app, page);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Device in use'));
  });
  await app.pressButton('Start volume wave');
  await app.getText(strings.microphoneError.title).waitFor();
  await captureScreen('effects-microphone-error');
});

test('full-screen effects', async ({ app, page, captureScreen }, { project }) => {
  await openEffects(app, page);
  for (const effect of Object.keys(strings.names)) {
    await startEffect(app, effect);
    await app.getControl('button', 'Show controls').waitFor();
    await expect(async () => {
      await captureScreen(`effect-${effect}`);
      const pngBytes = readFileSync(`screenshots/${project.name}/effect-${effect}.png`);
      expect(computeBrightness(pngBytes)).toBeGreaterThan(MIN_BRIGHTNESS[effect] ?? 0);
    }).toPass();
    await app.pressButton('Show controls');
    await app.pressButton('Exit full screen');
  }
});
