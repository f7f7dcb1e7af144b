import { expect, test } from './support/fixtures';

test('a launch link plays its text', async ({ app }) => {
  await app.launch({}, '/#dotglow://sign/show?text=TAXI%20%E2%9D%A4');

  await expect(app.getControl('img', 'TAXI ❤')).toBeVisible();
});

test('a link to the running app opens a match', async ({ app, page }) => {
  await app.launch();

  await page.evaluate(() => window.dotglow.links.emitUrl('dotglow://match/basketball'));

  await expect(app.getText('Q1')).toBeVisible();
});
