import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPushGateway } from '../expo-push-gateway';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: {
    WEEKLY: 'weekly',
    CALENDAR: 'calendar',
    DATE: 'date',
  },
  AndroidImportance: { NONE: 2, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => ({ importance: 6 })),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
}));

const library = jest.mocked(Notifications);
const gateway = createExpoPushGateway();
const SUNDAY_EVENING = new Date('2027-01-10T21:30');

test.each([
  ['ios', true, { type: 'weekly', weekday: 1, hour: 21, minute: 30 }],
  [
    'ios',
    false,
    { type: 'calendar', year: 2027, month: 1, day: 10, hour: 21, minute: 30 },
  ],
  [
    'android',
    false,
    { type: 'date', date: SUNDAY_EVENING, channelId: 'reminder' },
  ],
] as const)(
  'on %s with repeatsWeekly %s the trigger is %j',
  async (platform, repeatsWeekly, trigger) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await gateway.schedule({
      at: SUNDAY_EVENING.getTime(),
      repeatsWeekly,
      title: 'Title',
      body: 'Body',
    });

    expect(library.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      { identifier: 'weekly-reminder', trigger },
    ]);
  },
);

test.each([
  [
    'before the first prompt',
    { status: 'denied', granted: false, canAskAgain: true },
    'requestable',
  ],
  [
    'after a final refusal',
    { status: 'denied', granted: false, canAskAgain: false },
    'denied',
  ],
  [
    'switched off in system settings',
    { status: 'denied', granted: true, canAskAgain: true },
    'denied',
  ],
  [
    'allowed',
    { status: 'granted', granted: true, canAskAgain: true },
    'granted',
  ],
])('Android 13 %s', async (_name, response, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  library.getPermissionsAsync.mockResolvedValue(
    response as Notifications.NotificationPermissionsStatus,
  );

  expect(await gateway.getPermission()).toBe(expected);
});

test('a blocked Android channel counts as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  library.getPermissionsAsync.mockResolvedValue({
    status: 'granted',
  } as Notifications.NotificationPermissionsStatus);
  library.setNotificationChannelAsync.mockResolvedValueOnce({
    importance: 2,
  } as Notifications.NotificationChannel);

  expect(await gateway.getPermission()).toBe('denied');
});

test('the tap that launched the app is delivered and then cleared', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(
    {} as Notifications.NotificationResponse,
  );
  const listener = jest.fn();
  gateway.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
