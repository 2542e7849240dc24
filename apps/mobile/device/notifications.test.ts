import { beforeEach, expect, jest, test } from '@jest/globals';
import * as ExpoNotifications from 'expo-notifications';
import { createNotifications } from './notifications.ts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getExactAlarmPermissionsAsync: async () => ({ granted: false }),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());

test.each([
  { granted: false, canAskAgain: true, expectedPromptCount: 1 },
  { granted: false, canAskAgain: false, expectedPromptCount: 0 },
  { granted: true, canAskAgain: true, expectedPromptCount: 0 },
])(
  'prompts $expectedPromptCount times when granted is $granted and canAskAgain is $canAskAgain',
  async ({ expectedPromptCount, ...permission }) => {
    jest.mocked(ExpoNotifications.getPermissionsAsync).mockResolvedValue(permission as never);

    await createNotifications().requestPermission();

    expect(ExpoNotifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedPromptCount);
  },
);

test('schedules a date trigger under the given id', async () => {
  const deliveryTime = new Date('2027-01-07T10:00:00Z');

  await createNotifications().scheduleNotification({
    id: 'rest',
    title: 'Rest is over',
    body: 'Set 2',
    deliveryTime,
  });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      identifier: 'rest',
      trigger: { type: 'date', date: deliveryTime, channelId: 'reminders' },
    }),
  );
});

test('displays no notification in the foreground', async () => {
  createNotifications();

  const [handler] = jest.mocked(ExpoNotifications.setNotificationHandler).mock.lastCall!;

  expect(await handler!.handleNotification({} as never)).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
  });
});

test('reports a denied exact alarm permission', async () => {
  expect(await createNotifications().hasExactAlarmPermission()).toBe(false);
});
