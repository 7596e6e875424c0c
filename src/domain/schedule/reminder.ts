import { isSetUp, type Logbook } from '@/domain/logbook/logbook';
import type {
  NotificationPermission,
  Reminder,
} from '@/domain/ports/push-gateway';
import type { Instant } from '@/domain/time/local-date';
import { toLocalTime } from '@/domain/time/wall-clock';

import { findNextShotAt, findSlotAfter } from './next-shot';

/** Both systems drop or reject a trigger whose time passes while it is being scheduled. */
const MIN_LEAD_TIME_MS = 2000;

/** The outcome of the last attempt to schedule. */
export type ReminderStatus = NotificationPermission | 'failed';

/** The one reminder that must be pending at `now`, or null for none. */
export function planReminder(logbook: Logbook, now: Instant): Reminder | null {
  const dueAt = isSetUp(logbook) ? findNextShotAt(logbook, now) : null;
  if (dueAt === null) return null;

  const earliestAt = now + MIN_LEAD_TIME_MS;
  const upcomingSlot = findSlotAfter(earliestAt, logbook.settings);
  const at = dueAt > earliestAt ? dueAt : upcomingSlot;
  // A slot that a clock change shifted must not repeat at the shifted time.
  const isAtShotTime = toLocalTime(at) === logbook.settings.shotTime;
  return {
    at,
    repeatsWeekly: at === upcomingSlot && isAtShotTime,
    // Shown on the lock screen: no medicine, dose or weight.
    title: 'Sennight',
    body: 'Your weekly reminder. Tap to log it.',
  };
}
