import { LIFETIME_ENTITLEMENT } from '../../support/entitlements';

export const UNREACHABLE_ACCOUNT = { ownedProductType: null, isReachable: false };

/** Like `app.launch`, for a user who owns lifetime Pro. */
export function launchAsPro(app, storedValues = {}) {
  const sandboxAccount = { ownedProductType: 'lifetime', isReachable: true };
  return app.launch({ entitlement: LIFETIME_ENTITLEMENT, sandboxAccount, ...storedValues });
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
