import { expect, test } from './support/fixtures';
import { drawStroke, launchOnLibrary } from './support/patterns';

test.beforeEach(async ({ app }) => {
  await launchOnLibrary(app);
  await app.pressButton('New drawing');
});

test('a stroke with a single move event fills every cell on its way', async ({ app, page }) => {
  await drawStroke(page, [
    [0.02, 0.5],
    [0.98, 0.5]
  ]);

  await expect(app.getControl('slider', 'Grid of 9 by 7, 9 dots lit')).toBeVisible();
});

test('a tapped dot becomes a drawing in the sign', async ({ app, page }) => {
  await drawStroke(page, [[0.5, 0.5]]);

  await app.pressButton('Insert in sign');

  await expect(app.getControl('textbox', 'Message')).toHaveValue('GO TEAM{Drawing 1}');
});

test('a rotation keeps the drawing and its undo steps', async ({ app, page }) => {
  await drawStroke(page, [[0.5, 0.5]]);
  await app.pressButton('Invert');

  await page.setViewportSize({ width: 844, height: 390 });
  await app.pressButton('Undo');

  await expect(app.getControl('slider', 'Grid of 9 by 7, 1 dot lit')).toBeVisible();
});

test('a two-finger drag paints nothing', async ({ app, page }) => {
  await drawStroke(page, [[0.5, 0.5]]);
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouches = (type, xPositions) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xPositions.map((x, id) => ({ id, x, y: 400 }))
    });

  await dispatchTouches('touchStart', [200]);
  await dispatchTouches('touchStart', [200, 300]);
  await dispatchTouches('touchMove', [150, 250]);
  await dispatchTouches('touchMove', [100, 200]);
  await dispatchTouches('touchEnd', []);
  await app.pressButton('Invert');

  await expect(app.getControl('slider', 'Grid of 9 by 7, 62 dots lit')).toBeVisible();
});
