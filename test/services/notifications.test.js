import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import notifications from '../../services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn()
}));

test('creates the channel before the permission prompt, on Android only', async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation(() => calls.push('channel'));
  Notifications.requestPermissionsAsync.mockImplementation(() => calls.push('prompt'));

  await notifications.requestPermission({ channelName: 'Countdown' });

  expect(calls).toEqual(Platform.select({ android: ['channel', 'prompt'], ios: ['prompt'] }));
});

test('does not request a permission that is already granted', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Notifications.requestPermissionsAsync.mockClear();

  await notifications.requestPermission({ channelName: 'Countdown' });

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('cancels the notification that it scheduled', async () => {
  await notifications.scheduleNotification({ title: 'Title', body: 'Body', timeMs: 60000 });
  const [{ identifier }] = Notifications.scheduleNotificationAsync.mock.lastCall;

  await notifications.cancelNotification();

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

test('plays only the sound in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldPlaySound: true,
    shouldShowBanner: false
  });
});
