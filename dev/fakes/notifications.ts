import type {
  LocalNotification,
  Notifications,
} from '@fettle/mobile/providers/services/app-services.ts';

export class FakeNotifications implements Notifications {
  readonly scheduledById = new Map<string, LocalNotification>();
  isPermitted = true;
  areExactAlarmsPermitted = true;

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async hasExactAlarmPermission(): Promise<boolean> {
    return this.areExactAlarmsPermitted;
  }

  async requestExactAlarmPermission(): Promise<void> {
    this.areExactAlarmsPermitted = true;
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.scheduledById.set(notification.id, notification);
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduledById.delete(id);
  }

  async cancelAllNotifications(): Promise<void> {
    this.scheduledById.clear();
  }
}
