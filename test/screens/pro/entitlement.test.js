import { screen } from '@testing-library/react-native';
import billingWithoutModule from '../../../services/billing';
import { createFakeServices } from '../../fakeServices';
import { advanceTime, launchApp, openTab, relaunchApp, suspendApp } from '../../support/app';
import { createMonthlyEntitlement } from '../../support/entitlements';
import { createProServices, navigateToProScreen } from '../../support/pro';
import { readStoredValues } from '../../support/storedRecords';

const FREE_STATUS = 'You’re on the free plan';
const MONTHLY_STATUS = 'You have Pro · Monthly';

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-09T12:00:00.000Z'));
});

describe('an offline subscription whose grace period ends in a minute', () => {
  let services;

  beforeEach(async () => {
    const entitlement = createMonthlyEntitlement('2027-01-06T12:01:00.000Z');
    services = createFakeServices({ entitlement });
    services.billing.setOwnedProduct('monthly');
    services.billing.setReachable(false);
    await launchApp(services);
    await openTab('Settings');
  });

  test('lapses on time while the app stays open', async () => {
    await advanceTime(59999);
    expect(screen.getByText(MONTHLY_STATUS)).toBeOnTheScreen();
    await advanceTime(1);

    expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
  });

  test('lapses while the app is suspended', async () => {
    await suspendApp(60000);

    expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
  });

  test('is renewed if the store has become reachable', async () => {
    services.billing.setReachable(true);

    await advanceTime(60000);

    expect(screen.getByText(MONTHLY_STATUS)).toBeOnTheScreen();
  });
});

test.each([
  ['reachable', true, '2027-01-09T12:00:00.000Z'],
  ['unreachable', false, '2027-01-01T00:00:00.000Z']
])(
  'sets lastCheckedAt at launch according to a %s store',
  async (_description, isReachable, expected) => {
    const services = createProServices();
    services.billing.setReachable(isReachable);

    await launchApp(services);

    expect(readStoredValues(services.storage, 'entitlement')[0].lastCheckedAt).toBe(expected);
  }
);

test('unlocks Pro for a purchase that completed while the app was closed', async () => {
  const services = await launchApp();
  const { billing } = createFakeServices();
  billing.setOwnedProduct('monthly');

  await relaunchApp({ ...services, billing });
  await openTab('Settings');

  expect(screen.getByText(MONTHLY_STATUS)).toBeOnTheScreen();
});

test('says that the store is unreachable in a build without the native module', async () => {
  await launchApp({ ...createFakeServices(), billing: billingWithoutModule });
  await navigateToProScreen();

  expect(screen.getByText('Can’t reach the store')).toBeOnTheScreen();
});
