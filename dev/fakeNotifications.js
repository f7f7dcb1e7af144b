/** Set `isAllowed` to false to deny permission. `scheduledNotification` is the pending one, or null. */
export function createFakeNotifications() {
  const notifications = {
    isAllowed: true,
    needsExactAlarmPermission: false,
    scheduledNotification: null,
    openExactAlarmSettings: async () => {},
    hasPermission: async () => notifications.isAllowed,
    requestPermission: async () => notifications.isAllowed,
    async scheduleNotification(notification) {
      notifications.scheduledNotification = notification;
    },
    async cancelNotification() {
      notifications.scheduledNotification = null;
    }
  };
  return notifications;
}
