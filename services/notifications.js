import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'countdown';
// One fixed identifier: scheduling again replaces the notification, also after a relaunch.
const NOTIFICATION_ID = 'countdown-end';
const ANDROID_14_API_LEVEL = 34;

// In the foreground the app shows its own message, so the notification contributes only its sound.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: true,
    shouldSetBadge: false
  })
});

async function hasPermission() {
  return (await Notifications.getPermissionsAsync()).granted;
}

export default {
  /** Android 14 and later deny exact alarms by default, and this SDK cannot query the setting. */
  needsExactAlarmPermission: Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,

  openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),

  hasPermission,

  /** Resolves to whether notifications are allowed. The system prompts only while it may. */
  async requestPermission({ channelName }) {
    // Android shows the prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM }
      });
    }
    // On Android a request starts the system's permission activity even if it has been granted.
    return (await hasPermission()) || (await Notifications.requestPermissionsAsync()).granted;
  },

  scheduleNotification: ({ title, body, timeMs }) =>
    Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: timeMs,
        channelId: CHANNEL_ID
      }
    }),

  /** Also removes the notification from the tray if it has been delivered. */
  cancelNotification: () =>
    Promise.all([
      Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),
      Notifications.dismissNotificationAsync(NOTIFICATION_ID)
    ])
};
