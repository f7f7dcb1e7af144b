import { PNG } from 'pngjs';
import { createSign, createSigns, matchSignCard } from '../support/signs';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/signGestures';

const LANDSCAPE_VIEWPORT = { width: 568, height: 320 };
/** One row of pixels through the middle of the text, clear of the controls. */
const SAMPLE_CLIP = { x: 0, y: 160, width: 568, height: 1 };
const MIN_LIT_CHANNEL_VALUE = 200;

/** Returns the #RRGGBB colour of each lit pixel in SAMPLE_CLIP, and null for each unlit one. */
async function readPanelColors(page) {
  const { data, width } = PNG.sync.read(await page.screenshot({ clip: SAMPLE_CLIP }));
  return Array.from({ length: width }, (_, index) => {
    const channels = data.subarray(index * 4, index * 4 + 3);
    const isLit = Math.max(...channels) >= MIN_LIT_CHANNEL_VALUE;
    return isLit ? `#${channels.toString('hex').toUpperCase()}` : null;
  });
}

function expectLitColor(page, color) {
  return expect.poll(() => readPanelColors(page)).toContain(color);
}

test('acceptance check 1: empty first launch', async ({ app }) => {
  await app.launch();

  await expect(app.getText('No signs yet')).toBeVisible();
  await expect(app.getControl('button', 'New sign')).toBeVisible();
});

test('acceptance check 2: create a sign', async ({ app }) => {
  await app.launch();
  await app.pressButton('New sign');
  await app.enterText('Message', 'GO TEAM');
  await app.selectOption('Heart');
  await app.selectOption('Colour');
  await app.selectOption('Rainbow');
  await expect(app.getText('Saved')).toBeVisible();

  await app.relaunch();
  await app.pressButton(matchSignCard('GO TEAM'));

  await expect(app.getControl('textbox', 'Message')).toHaveValue('GO TEAM');
  await expect(app.getControl('radio', 'Heart')).toBeChecked();
  await app.selectOption('Colour');
  await expect(app.getControl('radio', 'Rainbow')).toBeChecked();
});

test('typing continues behind a symbol inserted at the cursor', async ({ app, page }) => {
  await app.launch();
  await app.pressButton('New sign');
  const field = app.getControl('textbox', 'Message');
  await field.pressSequentially('IU');
  await field.press('ArrowLeft');

  await app.pressButton('Symbols');
  await app.pressButton('❤️');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await field.pressSequentially('YO');

  await expect(field).toHaveValue('I❤️YOU');
});

test.describe('a swipe', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch({ sign: [createSign()] });
    await swipeLeft(page, app.getControl('button', matchSignCard('Go team')));
  });

  test('offers Duplicate', async ({ app }) => {
    await app.pressButton('Duplicate');

    await expect(app.getText('Go team copy')).toBeVisible();
  });

  test('is closed by a tap on the card', async ({ app, page }) => {
    const { y } = await app.getControl('button', 'Delete').boundingBox();

    await page.mouse.click(40, y + 20);

    await expect(app.getText('Go team')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('textbox', 'Message')).toBeHidden();
  });

  test('offers Delete, which asks first', async ({ app }) => {
    await app.pressButton('Delete');
    await app.answerDialog('Delete');

    await expect(app.getText('No signs yet')).toBeVisible();
  });
});

test('swiping a second card closes the first', async ({ app, page }) => {
  await app.launch({ sign: createSigns(2) });
  await swipeLeft(page, app.getControl('button', matchSignCard('Sign 1')));
  await app.getControl('button', 'Delete').waitFor();

  await swipeLeft(page, app.getControl('button', matchSignCard('Sign 2')));

  await expect(app.getText('Sign 1')).toBeInViewport({ ratio: 1 });
});

test.describe('the Display', () => {
  // A browser ignores the orientation lock.
  test.use({ viewport: LANDSCAPE_VIEWPORT });

  // The pixel style is flat, so a lit dot has exactly the sign's colour.
  test.beforeEach(async ({ app, page }) => {
    await app.launch({ sign: [createSign({ dotStyle: 'pixel' })] });
    await app.pressButton('Play Go team');
    await expectLitColor(page, '#FF3B30');
  });

  /** Retries, because the controls may have faded before or during an attempt. */
  function pressControl(app, name, clickOptions) {
    return expect(async () => {
      if (await app.getControl('button', 'Show controls').isVisible()) {
        await app.pressButton('Show controls');
      }
      await app.getControl('button', name).click({ timeout: 5000, ...clickOptions });
    }).toPass();
  }

  test('acceptance check 3: play and shake', async ({ app, page }) => {
    expect(await page.locator('canvas').boundingBox()).toEqual({
      x: 0,
      y: 0,
      ...LANDSCAPE_VIEWPORT
    });

    await app.shakeDevice();
    await expectLitColor(page, '#FF9500');

    await page.waitForTimeout(1000);
    await app.shakeDevice();
    await expectLitColor(page, '#FFE03B');
  });

  test('the lit dots move', async ({ page }) => {
    const initialColors = await readPanelColors(page);

    await expect.poll(() => readPanelColors(page)).not.toEqual(initialColors);
  });

  test('Pause holds the dots still', async ({ app, page }) => {
    await pressControl(app, 'Pause');
    await page.waitForTimeout(500);
    const pausedColors = await readPanelColors(page);

    await page.waitForTimeout(500);

    expect(await readPanelColors(page)).toEqual(pausedColors);
  });

  test('a long press releases the touch lock', async ({ app }) => {
    await pressControl(app, 'Lock touch');

    await pressControl(app, 'Hold to unlock', { delay: 1200 });

    await expect(app.getControl('button', 'Exit full screen')).toBeVisible();
  });
});
