import type { Instant } from '@/domain/time/local-date';

import type { Unsubscribe } from './device';

/** `requestable`: not granted, and the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export type Reminder = Readonly<{
  /** The first firing. Always in the future. */
  at: Instant;
  /** Whether it fires again each week at the local weekday and time of `at`. */
  repeatsWeekly: boolean;
  title: string;
  body: string;
}>;

/** Local notifications. No push service is involved. */
export interface PushGateway {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves with the notification's id. */
  schedule(reminder: Reminder): Promise<string>;
  cancel(id: string): Promise<void>;
  listPendingIds(): Promise<readonly string[]>;
  /** Removes delivered reminders from the notification tray. */
  dismissDelivered(): Promise<void>;
  /** Calls `listener` once per tap, including the tap that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}
