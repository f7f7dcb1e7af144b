import {
  computeBrightness,
  dragSliderToEnd,
  openEffects,
  startEffect,
  tapEffect
} from './support/effects';
import { expect, test } from './support/fixtures';

/** A part of the effect that no control covers. */
const SAMPLED_AREA = { x: 0, y: 100, width: 390, height: 300 };

async function measureBrightness(page) {
  return computeBrightness(await page.screenshot({ clip: SAMPLED_AREA }));
}

function pollBrightness(page) {
  return expect.poll(() => measureBrightness(page), { intervals: [30] });
}

test('acceptance check 9: microphone denied', async ({ app, page }) => {
  await openEffects(app, page, { permissions: [] });

  await app.selectOption('Beat flash');
  await expect(app.getText('Microphone needed')).toBeVisible();

  await startEffect(app, 'solid');
  await pollBrightness(page).toBe(183);
});

test('the end of the colour slider turns a running solid fully white', async ({ app, page }) => {
  await openEffects(app, page);
  await startEffect(app, 'solid');
  // Until the controls have faded out, showing them again gives two sliders.
  await app.getControl('slider', 'Colour').waitFor({ state: 'detached' });
  await app.pressButton('Show controls');
  await dragSliderToEnd(page, 'Colour');

  await pollBrightness(page).toBe(255);
});

test('the strobe alternates between light and dark', async ({ app, page }) => {
  await openEffects(app, page);
  await startEffect(app, 'strobe');

  await pollBrightness(page).toBeGreaterThan(230);
  await pollBrightness(page).toBeLessThan(15);
});

test('a paused strobe shows a steady, dim frame', async ({ app, page }) => {
  await openEffects(app, page);
  await startEffect(app, 'strobe');
  await tapEffect(page);

  await expect(async () => {
    const brightness = await measureBrightness(page);
    expect(brightness).toBeGreaterThan(15);
    expect(brightness).toBeLessThan(64);
    for (let sampleIndex = 0; sampleIndex < 5; sampleIndex++) {
      expect(await measureBrightness(page)).toBe(brightness);
    }
  }).toPass();
});

for (const effect of ['beatFlash', 'volumeWave']) {
  test(`${effect} lights up on the beeps of Chromium's fake microphone`, async ({ app, page }) => {
    await openEffects(app, page);
    await startEffect(app, effect);

    await pollBrightness(page).toBeGreaterThan(35);
  });
}
