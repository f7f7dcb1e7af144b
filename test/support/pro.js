import { createFakeServices } from '../fakeServices';
import { launchApp, openTab, pressButton } from './app';
import { LIFETIME_ENTITLEMENT } from './entitlements';

/** Like createFakeServices, for a user who owns lifetime Pro. */
export function createProServices(storedValues = {}) {
  const services = createFakeServices({ entitlement: LIFETIME_ENTITLEMENT, ...storedValues });
  services.billing.setOwnedProduct('lifetime');
  return services;
}

/** Launches the app for a user who owns lifetime Pro, and returns its services. */
export function launchAsPro(storedValues) {
  return launchApp(createProServices(storedValues));
}

/** Buys the preselected offer on the open Pro screen. */
export function buyPro() {
  return pressButton('Continue · $9.99 a year');
}

export async function navigateToProScreen() {
  await openTab('Settings');
  await pressButton(/Dotglow Pro/);
}
