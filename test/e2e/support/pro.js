import { LIFETIME_ENTITLEMENT } from '../../support/entitlements';

/** Like `app.launch`, for a user who owns lifetime Pro. */
export function launchAsPro(app, storedValues = {}, path = '/') {
  const sandboxAccount = { ownedProductType: 'lifetime', isReachable: true };
  return app.launch({ entitlement: LIFETIME_ENTITLEMENT, sandboxAccount, ...storedValues }, path);
}

/** Buys the preselected offer on the open Pro screen. */
export function buyPro(app) {
  return app.pressButton('Continue · $9.99 a year');
}

/** Settings opens the Pro screen from a row on a phone, and from the detail pane on a tablet. */
export async function openProScreen(app) {
  await app.openTab('Settings');
  await app.pressButton(/^(Dotglow Pro|See plans|See your plan)/);
}
