import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakeServices';
import { launchApp, openTab, relaunchApp, toggleSwitch } from '../support/app';
import { buyPro, navigateToProScreen } from '../support/pro';
import { readStoredValues } from '../support/storedRecords';

const OPTED_OUT = { keepAwake: true, shakeSwitch: true, clock24h: false, analyticsOn: false };

async function buyProFromSettings() {
  await navigateToProScreen();
  await buyPro();
}

test('sends the same install ID after a relaunch', async () => {
  const services = await launchApp();

  await relaunchApp(services);

  expect(services.analytics.events).toEqual([
    { name: 'app_opened', props: { installId: 'id-1' } },
    { name: 'app_opened', props: { installId: 'id-1' } }
  ]);
});

test('sends nothing and creates no install ID when launched opted out', async () => {
  const { analytics, storage } = await launchApp(createFakeServices({ settings: OPTED_OUT }));

  await buyProFromSettings();

  expect(analytics.events).toEqual([]);
  expect(readStoredValues(storage, 'installId')).toEqual([]);
});

test('stops sending as soon as the user opts out', async () => {
  const { analytics } = await launchApp();
  await openTab('Settings');

  await toggleSwitch('Allow usage statistics');
  await buyProFromSettings();

  expect(analytics.events.map(({ name }) => name)).toEqual(['app_opened']);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Sink failed'))],
  [
    'throws',
    () => {
      throw new Error('Sink failed');
    }
  ]
])('completes a purchase when the sink %s', async (_description, track) => {
  await launchApp({ ...createFakeServices(), analytics: { track } });

  await buyProFromSettings();

  expect(screen.getByText('You have Pro · Yearly')).toBeOnTheScreen();
});
