import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakeServices';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  relaunchApp,
  toggleSwitch
} from '../support/app';
import { readStoredValues } from '../support/storedRecords';

describe('a failed write', () => {
  async function changeSettingOnFullStorage() {
    const { storage } = await launchApp();
    await openTab('Settings');
    storage.isFull = true;
    await toggleSwitch('Keep the screen on');
    return storage;
  }

  test('is shown to the user', async () => {
    await changeSettingOnFullStorage();

    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  });

  test('keeps the edit in memory', async () => {
    await changeSettingOnFullStorage();

    expect(screen.getByRole('switch', { name: 'Keep the screen on' })).not.toBeChecked();
  });

  test('is saved by "Try again"', async () => {
    const storage = await changeSettingOnFullStorage();

    storage.isFull = false;
    await pressButton('Try again');

    expect(readStoredValues(storage, 'settings')).toMatchObject([{ keepAwake: false }]);
  });

  test('stops being shown after an automatic retry succeeds', async () => {
    const storage = await changeSettingOnFullStorage();

    storage.isFull = false;
    await advanceTime(5000);

    expect(screen.queryByText(/aren’t saved yet/)).toBeNull();
  });
});

describe('an unreadable record', () => {
  function launchWithInvalidSettings() {
    return launchApp(createFakeServices({ settings: { keepAwake: 'yes' } }));
  }

  test('is reported at launch', async () => {
    await launchWithInvalidSettings();

    expect(screen.getByText(/One saved item couldn’t be opened/)).toBeOnTheScreen();
  });

  test('is not reported again once acknowledged', async () => {
    const services = await launchWithInvalidSettings();

    await pressButton('OK');
    await relaunchApp(services);

    expect(screen.queryByText(/couldn’t be opened/)).toBeNull();
  });
});

describe('a failed read at launch', () => {
  async function launchWithFailingRead() {
    // React logs each error that a boundary catches.
    console.error.mockImplementation(() => {});
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    return launchApp(services);
  }

  test('shows the error screen', async () => {
    await launchWithFailingRead();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('writes nothing', async () => {
    const { storage } = await launchWithFailingRead();

    expect(storage.texts.size).toBe(0);
  });

  test('recovers on "Try again"', async () => {
    await launchWithFailingRead();

    await pressButton('Try again');

    expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
  });
});
