import * as ExpoNotifications from 'expo-notifications';
import type { Notifications } from '../providers/services/app-services.ts';

const CHANNEL_ID = 'reminders';

/** The open app has its own cues. By default the library would also display a banner. */
const FOREGROUND_BEHAVIOR: ExpoNotifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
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
    async hasExactAlarmPermission() {
      return (await ExpoNotifications.getExactAlarmPermissionsAsync()).granted;
    },
    requestExactAlarmPermission: ExpoNotifications.requestExactAlarmPermissionsAsync,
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
