import type { Logbook } from '@/domain/logbook/logbook';
import { findNextShotAt } from '@/domain/schedule/next-shot';
import type { ReminderStatus } from '@/domain/schedule/reminder';
import type { Instant } from '@/domain/time/local-date';

export type HomeNotice =
  | Readonly<{ kind: 'overdue' }>
  | Readonly<{ kind: 'reminders-off'; canRequest: boolean }>
  | Readonly<{ kind: 'reminder-failed' }>;

/** Most urgent first. */
export function listHomeNotices(
  logbook: Logbook,
  now: Instant,
  reminderStatus: ReminderStatus,
): HomeNotice[] {
  const notices: HomeNotice[] = [];
  const dueAt = findNextShotAt(logbook, now);

  if (dueAt !== null && dueAt <= now) notices.push({ kind: 'overdue' });

  if (reminderStatus === 'failed') {
    notices.push({ kind: 'reminder-failed' });
  } else if (reminderStatus !== 'granted' && !logbook.settings.paused) {
    notices.push({
      kind: 'reminders-off',
      canRequest: reminderStatus === 'requestable',
    });
  }

  return notices;
}
