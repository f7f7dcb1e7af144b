import { subDays } from 'date-fns/subDays';
import { swipeLeft } from '../../test/e2e/support/signGestures';
import { createSign, matchSignCard } from '../../test/support/signs';
import { test } from './fixtures';

const SIGNS = [
  { name: 'Go team', lines: ['GO TEAM'], dotStyle: 'heart', gradient: 'rainbow' },
  { name: 'Weekend sale', lines: ['50% OFF'], dotStyle: 'square', gradient: 'flame' },
  { name: 'Encore', lines: ['ENCORE!'], dotStyle: 'neon', gradient: 'neon', textSize: 'small' }
].map((fields, index) =>
  createSign({
    ...fields,
    id: `sign-${index}`,
    colorMode: 'gradient',
    speed: 1,
    updatedAt: subDays(Date.now(), index).toISOString()
  })
);

test('first sign', async ({ app, page, captureScreen }) => {
  await app.launch();
  await captureScreen('marquee-empty');
  await app.pressButton('New sign');
  await captureScreen('editor-new');
  await app.enterText('Message', 'WELCOME HOME, GRANDMA\nWE MISSED YOU SO MUCH 🦑');
  await app.getText('Saved').waitFor();
  await captureScreen('editor-notices');
  await app.enterText('Message', 'ONE\nTWO\nTHREE\nFOUR\nFIVE');
  await captureScreen('editor-over-limit');
  await page.waitForFunction(() => localStorage.getItem('dotglow:signDraft:0'));
  await app.relaunch();
  await captureScreen('marquee-over-limit');
});

test('sign list', async ({ app, page, captureScreen }) => {
  await app.launch({ sign: SIGNS });
  await captureScreen('marquee-list');
  await swipeLeft(page, app.getControl('button', matchSignCard('Weekend sale')));
  await captureScreen('marquee-swipe');
  await app.pressButton('More for Go team');
  await captureScreen('marquee-menu');
  await app.pressButton('Rename');
  await captureScreen('marquee-rename');
});

test('sign editor', async ({ app, page, captureScreen }) => {
  await app.launch({ sign: SIGNS });
  await app.pressButton(matchSignCard('Go team'));
  await captureScreen('editor');
  // A tablet shows all three groups of controls at once.
  if (await app.getControl('radio', 'Motion').isVisible()) {
    await app.selectOption('Motion');
    await captureScreen('editor-motion');
    await app.selectOption('Colour');
    await captureScreen('editor-color');
  }
  await app.selectOption('Custom background');
  await captureScreen('editor-color-picker');
  await app.pressButton('Done');
  await app.pressButton('Symbols');
  await page.getByRole('button').last().locator('img').waitFor();
  await captureScreen('editor-symbols');
});

test('templates', async ({ app, page, captureScreen }) => {
  await app.launch();
  await app.pressButton('Browse templates');
  for (const category of ['Concert', 'Sports', 'Party', 'Store', 'Confession', 'Holiday']) {
    await app.selectOption(category);
    await page.getByRole('button').last().locator('img').waitFor();
    await captureScreen(`templates-${category.toLowerCase()}`);
  }
});

test('sign display', async ({ app, captureScreen }) => {
  await app.launch({ sign: SIGNS });
  await app.pressButton('Play Encore');
  await captureScreen('display-controls');

  await app.relaunch();
  await app.pressButton('Play Weekend sale');
  await app.pressButton('Lock touch');
  await captureScreen('display-locked');

  await app.relaunch();
  await app.pressButton('Play Go team');
  await app.getControl('button', 'Exit full screen').waitFor({ state: 'detached' });
  await captureScreen('display');
});
