import type { TimerAlert } from '@fettle/domain/workout';
import { useEffect, useRef } from 'react';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { useExactAlarms } from '../useExactAlarms.ts';
import { useProfile } from '../useProfile.ts';

export const TIMER_NOTIFICATION_ID = 'workout-timer';

/** A timeout that fires later than this was suspended in the background, and plays no cue. */
const MAX_CUE_DELAY_MS = 2000;

/** Plays a cue at `alert.timeMs`, and schedules a notification for a locked phone. */
export function useTimerAlert(alert: TimerAlert | null): void {
  const { clock, notifications, playCue } = useServices();
  const { hasRestReminders } = useProfile();
  const { showError, showToast } = useToasts();
  const { isDenied: areExactAlarmsDenied, requestPermission: requestExactAlarms } =
    useExactAlarms();
  const hasOfferedExactAlarmsRef = useRef(false);
  const { timeMs = 0, title = '', body = '' } = alert ?? {};

  useEffect(() => {
    const remainingMs = timeMs - clock.getCurrentTime().getTime();
    if (remainingMs <= 0) return undefined;
    const timerId = setTimeout(() => {
      if (clock.getCurrentTime().getTime() - timeMs < MAX_CUE_DELAY_MS) playCue('finish');
    }, remainingMs);
    return () => clearTimeout(timerId);
  }, [timeMs, clock, playCue]);

  // The cleanup does not cancel the notification: a rest continues after the screen is closed.
  useEffect(() => {
    let isCurrent = true;
    // Granting the permission runs this effect again, which replaces the inexact alarm.
    function offerExactAlarms(): void {
      hasOfferedExactAlarmsRef.current = true;
      showToast({
        message: 'Rest alerts can be late without “Alarms & reminders”.',
        isError: true,
        action: { label: 'Allow', onPress: requestExactAlarms },
      });
    }
    async function updateNotification(): Promise<void> {
      const isDue = hasRestReminders && timeMs > clock.getCurrentTime().getTime();
      if (!isDue) return notifications.cancelNotification(TIMER_NOTIFICATION_ID);
      if (!(await notifications.requestPermission()) || !isCurrent) return undefined;
      if (areExactAlarmsDenied && !hasOfferedExactAlarmsRef.current) offerExactAlarms();
      const deliveryTime = new Date(timeMs);
      return notifications.scheduleNotification({
        id: TIMER_NOTIFICATION_ID,
        title,
        body,
        deliveryTime,
      });
    }
    updateNotification().catch(showError);
    return () => {
      isCurrent = false;
    };
  }, [
    timeMs,
    title,
    body,
    hasRestReminders,
    clock,
    notifications,
    areExactAlarmsDenied,
    requestExactAlarms,
    showError,
    showToast,
  ]);
}
