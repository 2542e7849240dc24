import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers, createSignedInPhone, pressButton, renderApp } from '../support/app.tsx';
import { openWorkout } from '../workout/support.ts';

async function startRestWithoutExactAlarms() {
  const { services, restartApp } = await openWorkout();
  services.notifications.areExactAlarmsPermitted = false;
  await restartApp();
  await pressButton('Log set');
  return services.notifications;
}

test('Settings links to the exact alarm permission until it is granted', async () => {
  const { services, launchApp } = await createSignedInPhone();
  services.notifications.areExactAlarmsPermitted = false;
  await launchApp('/settings');

  await pressButton(/Alarms & reminders/);
  await advanceTimers(100);

  expect(screen.queryByText(/Alarms & reminders/)).not.toBeOnTheScreen();
});

test('allowing exact alarms at the first rest schedules its notification again', async () => {
  const notifications = await startRestWithoutExactAlarms();
  await screen.findByText(/Alarms & reminders/);
  jest.spyOn(notifications, 'scheduleNotification');

  await pressButton('Allow');
  await advanceTimers(100);

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(1);
});

test('a workout offers exact alarms only once', async () => {
  await startRestWithoutExactAlarms();
  await advanceTimers(6000);

  await pressButton('+15 s');

  expect(screen.queryByText(/Alarms & reminders/)).not.toBeOnTheScreen();
});

test('enabling a reminder without the permission says that notifications are off', async () => {
  const { services } = await renderApp('/settings', { profile: { hasRestReminders: false } });
  services.notifications.isPermitted = false;

  await fireEvent(screen.getByLabelText('End of rest'), 'valueChange', true);

  expect(await screen.findByText('Notifications are off for Fettle.')).toBeOnTheScreen();
});
