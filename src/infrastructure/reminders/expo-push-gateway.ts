import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationPermission,
  PushGateway,
  Reminder,
} from '@/domain/ports/push-gateway';

/** Scheduling under the same identifier replaces the request, so there can never be two. */
const REMINDER_ID = 'weekly-reminder';
const CHANNEL_ID = 'reminder';

function buildTrigger({
  at,
  repeatsWeekly,
}: Reminder): Notifications.SchedulableNotificationTriggerInput {
  const { WEEKLY, CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  const date = new Date(at);
  const time = { hour: date.getHours(), minute: date.getMinutes() };
  // The library numbers weekdays from Sunday = 1.
  if (repeatsWeekly)
    return {
      type: WEEKLY,
      weekday: date.getDay() + 1,
      ...time,
      channelId: CHANNEL_ID,
    };
  // A calendar trigger follows the local clock across zones, but only iOS has it.
  return Platform.OS === 'ios'
    ? {
        type: CALENDAR,
        year: date.getFullYear(),
        month: date.getMonth() + 1,
        day: date.getDate(),
        ...time,
      }
    : { type: DATE, date, channelId: CHANNEL_ID };
}

/** Creates the Android channel if needed. Android keeps the importance that the user chose. */
async function ensureChannelIsEnabled(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Weekly reminder',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function resolvePermission(
  readStatus: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  if (!(await ensureChannelIsEnabled())) return 'denied';
  const { status, granted, canAskAgain } = await readStatus();
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before the first prompt, and `granted: true` with
  // status `denied` when notifications are switched off in system settings.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

export function createExpoPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => resolvePermission(Notifications.getPermissionsAsync),
    requestPermission: () =>
      resolvePermission(() =>
        Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      ),

    schedule: (reminder) =>
      Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title: reminder.title, body: reminder.body, sound: true },
        trigger: buildTrigger(reminder),
      }),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listPendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      ),
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

    // Not useLastNotificationResponse: it ignores a second tap with the same identifier.
    subscribeToTaps(listener) {
      function handleTap(): void {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleTap);
      if (Notifications.getLastNotificationResponse()) handleTap();
      return () => subscription.remove();
    },
  };
}
