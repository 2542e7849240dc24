import * as ExpoNotifications from 'expo-notifications';
import type { Notifications } from '../providers/services/app-services.ts';

const CHANNEL_ID = 'reminders';

/** Local notifications. No handler is set, so none is displayed while the app is in front. */
export function createNotifications(): Notifications {
  // Android 13 shows the permission prompt only after a channel exists. On iOS this is a no-op.
  const channelCreation = ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Rest and duel reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });

  return {
    async requestPermission() {
      await channelCreation;
      const current = await ExpoNotifications.getPermissionsAsync();
      if (current.granted || !current.canAskAgain) return current.granted;
      return (await ExpoNotifications.requestPermissionsAsync()).granted;
    },
    async scheduleNotification({ id, title, body, deliveryTime }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: deliveryTime,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    cancelAllNotifications: ExpoNotifications.cancelAllScheduledNotificationsAsync,
  };
}
