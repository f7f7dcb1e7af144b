import { createMonthlyEntitlement } from '../support/entitlements';
import { createSigns } from '../support/signs';
import { expect, test } from './support/fixtures';
import { buyPro, openProScreen, UNREACHABLE_ACCOUNT } from './support/pro';

test('acceptance check 12: pro offline', async ({ app, page }) => {
  await app.launch({ sign: createSigns(3) });
  await openProScreen(app);
  await buyPro(app);
  await expect(app.getText('You have Pro · Yearly')).toBeVisible();

  await page.evaluate(() => window.dotglow.billing.setReachable(false));
  await app.relaunch();
  await app.pressButton('New sign');

  await expect(app.getControl('textbox', 'Message')).toBeVisible();
});

test('a purchase continues to the locked feature, and Back skips the Pro screen', async ({
  app
}) => {
  await app.launch({ sign: createSigns(3) });
  await app.pressButton('New sign');

  await buyPro(app);
  await expect(app.getControl('textbox', 'Message')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getControl('button', 'New sign')).toBeVisible();
});

test('a sandbox purchase can be restored after a relaunch', async ({ app }) => {
  await app.launch();
  await openProScreen(app);
  await buyPro(app);

  await app.relaunch();
  await app.openTab('Settings');
  await app.pressButton('Restore purchases');

  await expect(app.getText('Your purchase is restored.')).toBeVisible();
});

test('a lapsed subscription stays locked while the store is unreachable', async ({ app }) => {
  const entitlement = createMonthlyEntitlement('2020-01-01T00:00:00.000Z');
  await app.launch({ sign: createSigns(3), entitlement, sandboxAccount: UNREACHABLE_ACCOUNT });

  await app.pressButton('New sign');

  await expect(app.getText('Can’t reach the store')).toBeVisible();
});
