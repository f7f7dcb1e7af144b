import { act, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../constants/time';
import { createFakeServices } from '../../fakeServices';
import { launchApp, pressButton, relaunchApp, suspendApp } from '../../support/app';
import { createMonthlyEntitlement } from '../../support/entitlements';
import { buyPro, navigateToProScreen } from '../../support/pro';
import { createSigns, matchSignCard } from '../../support/signs';
import { readStoredValues } from '../../support/storedRecords';
import { getMessageField } from '../marquee/signDriver';

let services;

beforeEach(() => {
  services = createFakeServices({ sign: createSigns(3) });
});

function countStoredSigns() {
  return readStoredValues(services.storage, 'sign').length;
}

async function duplicateSign() {
  await pressButton('More for Sign 1');
  await pressButton('Duplicate');
}

describe('a gated action', () => {
  beforeEach(async () => {
    await launchApp(services);
    await duplicateSign();
  });

  test('opens the Pro screen with its feature highlighted', () => {
    expect(screen.getByLabelText(/The feature you chose$/)).toHaveAccessibleName(/^Saved signs/);
  });

  test('runs once after a purchase', async () => {
    await buyPro();
    await suspendApp(1000);

    expect(countStoredSigns()).toBe(4);
  });

  test('does not run when the Pro screen is closed', async () => {
    await pressButton('Close');

    expect(countStoredSigns()).toBe(3);
  });

  test('does not run after a later purchase from Settings', async () => {
    await pressButton('Close');

    await navigateToProScreen();
    await buyPro();

    expect(countStoredSigns()).toBe(3);
  });

  test('waits for the user to leave the terms when Pro unlocks behind them', async () => {
    await pressButton('Terms of use');

    await act(async () => services.billing.setOwnedProduct('yearly'));
    expect(countStoredSigns()).toBe(3);
    await pressButton('Back');

    expect(countStoredSigns()).toBe(4);
  });
});

test('a gated action runs after a restore', async () => {
  services.billing.setOwnedProduct('lifetime');
  services.billing.setNextResult('error');
  await launchApp(services);
  await duplicateSign();

  await pressButton('Restore');

  expect(countStoredSigns()).toBe(4);
});

test('a sign beyond the free limit still opens in the editor after Pro lapses', async () => {
  const entitlement = createMonthlyEntitlement('2026-12-01T00:00:00.000Z');
  await launchApp(createFakeServices({ sign: createSigns(4), entitlement }));

  await pressButton(matchSignCard('Sign 4'));

  expect(getMessageField()).toHaveDisplayValue('SIGN 4');
});

test('acceptance check 12: pro offline', async () => {
  await launchApp(services);
  await duplicateSign();
  await buyPro();

  services.billing.setReachable(false);
  await relaunchApp(services, DAY_MS);
  await duplicateSign();

  expect(countStoredSigns()).toBe(5);
});
