import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Logbook } from '@/domain/logbook/logbook';
import type { ReminderStatus } from '@/domain/schedule/reminder';
import {
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/domain/time/local-date';

/** The outcome of the last attempt to read the health store. */
export type HealthStatus =
  'idle' | 'synced' | 'empty' | 'denied' | 'unavailable' | 'failed';

export type AppState = Readonly<{
  /** A read-only copy of the database. Only the logbook writer replaces it. */
  logbook: Logbook;
  /** False for the moment after launch in which `logbook` holds only the latest entries. */
  isFullyLoaded: boolean;
  /** Advances each minute, on each write and on each return to the foreground. */
  now: Instant;
  today: LocalDate;
  reminderStatus: ReminderStatus;
  healthStatus: HealthStatus;
  /** The app lock is waiting for the phone's unlock. */
  isLocked: boolean;
  /** The app lock is on and the app is not in the foreground. */
  isCovered: boolean;
}>;

export type AppStore = StoreApi<AppState>;

export function toTimeState(now: Instant): Pick<AppState, 'now' | 'today'> {
  return { now, today: toLocalDate(now) };
}

export function createAppStore(logbook: Logbook, now: Instant): AppStore {
  return createStore<AppState>(() => ({
    logbook,
    isFullyLoaded: false,
    ...toTimeState(now),
    reminderStatus: 'granted',
    healthStatus: 'idle',
    isLocked: logbook.settings.appLock,
    isCovered: false,
  }));
}
