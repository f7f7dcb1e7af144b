import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakeServices';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch
} from '../../support/app';
import { setWindowSize, WINDOW_SIZES } from '../../support/device';
import { buyPro } from '../../support/pro';
import { readStoredValues } from '../../support/storedRecords';

async function openSettings(services = createFakeServices()) {
  await launchApp(services);
  await openTab('Settings');
  return services;
}

test.each([
  ['Keep the screen on', { keepAwake: false }],
  ['Shake to change colour', { shakeSwitch: false }],
  ['24-hour clock', { clock24h: true }],
  ['Allow usage statistics', { analyticsOn: false }]
])('saves the switch "%s"', async (name, expectedSettings) => {
  const { storage } = await openSettings();

  await toggleSwitch(name);

  expect(readStoredValues(storage, 'settings')).toMatchObject([expectedSettings]);
});

test('shows the version', async () => {
  await openSettings();

  expect(screen.getByText(/^\d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('expands a font to its licence', async () => {
  await openSettings();
  await pressButton('Font licences');

  await pressButton(/^DSEG/);

  expect(screen.getByText(/with Reserved Font Name "DSEG"/)).toBeOnTheScreen();
  expect(screen.getByText(/OTHER DEALINGS IN THE FONT SOFTWARE\.$/)).toBeOnTheScreen();
});

test('shows a page beside the settings on a tablet', async () => {
  setWindowSize(WINDOW_SIZES.tablet);
  await openSettings();

  await selectOption('Privacy policy');

  expect(screen.getByRole('heading', { name: 'Microphone' })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Keep the screen on' })).toBeOnTheScreen();
});

describe('"Restore purchases"', () => {
  test('unlocks a purchase that the launch could not load', async () => {
    const services = createFakeServices();
    services.billing.setOwnedProduct('lifetime');
    services.billing.setNextResult('error');
    await openSettings(services);

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent('Your purchase is restored.');
    expect(screen.getByText('You have Pro · Lifetime')).toBeOnTheScreen();
  });

  test('offers "Try again" after 15 s', async () => {
    const { billing } = await openSettings();
    billing.setDelay(60000);
    await pressButton('Restore purchases');

    await advanceTime(15000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('stops saying "Nothing to restore" after a purchase', async () => {
    await openSettings();
    await pressButton('Restore purchases');
    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();

    await pressButton(/Dotglow Pro/);
    await buyPro();

    expect(screen.queryByText(/^Nothing to restore/)).toBeNull();
  });
});
