import { afterEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../support/app.tsx';

afterEach(() => void jest.restoreAllMocks());

test('at platform version 34 only Android links to the exact alarm permission', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

  await renderApp('/settings');

  const links = screen.queryAllByRole('button', { name: /Alarms & reminders/ });
  expect(links).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('enabling a reminder without the permission says that notifications are off', async () => {
  const { services } = await renderApp('/settings', { profile: { hasRestReminders: false } });
  services.notifications.isPermitted = false;

  await fireEvent(screen.getByLabelText('End of rest'), 'valueChange', true);

  expect(await screen.findByText('Notifications are off for Fettle.')).toBeOnTheScreen();
});
