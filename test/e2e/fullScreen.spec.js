import { expect, test } from './support/fixtures';

test('a tap beside the visible controls pauses the strobe', async ({ app, page }) => {
  await app.launch({}, '/#dotglow://effect/strobe');
  await app.pressButton('Start strobe');
  await page.getByRole('alertdialog').getByRole('button').last().click();
  await app.getControl('button', 'Exit full screen').waitFor();

  // A locator's click would wait until nothing covers its target.
  await page.mouse.click(200, 200);

  await expect(app.getControl('button', 'Resume')).toBeVisible();
});
