import {
  buyPro,
  launchAsPro,
  openProScreen,
  UNREACHABLE_ACCOUNT
} from '../../test/e2e/support/pro';
import { createSigns } from '../../test/support/signs';
import { test } from './fixtures';

const LONG_DELAY_MS = 600000;

function configureBilling(page, methodName, value) {
  return page.evaluate(
    ([name, parameter]) => window.dotglow.billing[name](parameter),
    [methodName, value]
  );
}

test('offers and checkout', async ({ app, page, captureScreen }) => {
  await app.launch();
  await openProScreen(app);
  await captureScreen('pro-offers');

  await app.pressButton('Restore');
  await captureScreen('pro-nothing-to-restore');

  await configureBilling(page, 'setNextResult', 'error');
  await buyPro(app);
  await captureScreen('pro-refused');

  await configureBilling(page, 'setNextResult', 'pending');
  await buyPro(app);
  await captureScreen('pro-pending');
});

test('slow store', async ({ app, page, captureScreen }) => {
  await page.clock.install();
  await app.launch();
  await openProScreen(app);
  await configureBilling(page, 'setDelay', LONG_DELAY_MS);
  await buyPro(app);
  await captureScreen('pro-purchasing');

  await page.clock.fastForward(15000);
  await captureScreen('pro-timeout');

  await app.pressButton('Close');
  await openProScreen(app);
  await captureScreen('pro-loading');
});

test('unreachable store', async ({ app, captureScreen }) => {
  await app.launch({ sandboxAccount: UNREACHABLE_ACCOUNT });
  await openProScreen(app);
  await captureScreen('pro-unreachable');
});

test('subscriber', async ({ app, captureScreen }) => {
  await app.launch({ sandboxAccount: { ownedProductType: 'yearly', isReachable: true } });
  await openProScreen(app);
  await captureScreen('pro-subscribed');
});

test('lifetime owner', async ({ app, captureScreen }) => {
  await launchAsPro(app);
  await openProScreen(app);
  await captureScreen('pro-lifetime');
});

test('locked feature', async ({ app, captureScreen }) => {
  await app.launch({ sign: createSigns(3) });
  await app.pressButton('New sign');
  await captureScreen('pro-highlighted');

  await buyPro(app);
  await captureScreen('pro-unlocked');
});

test('long prices', async ({ app, page, captureScreen }) => {
  await app.launch();
  await page.evaluate(async () => {
    const { billing } = window.dotglow;
    const offers = await billing.getOffers();
    billing.getOffers = async () => offers.map((offer) => ({ ...offer, price: 'Rp 159.000,00' }));
  });
  await openProScreen(app);
  await captureScreen('pro-long-prices');
});
