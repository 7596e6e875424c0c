import type { Logbook } from '@/domain/logbook/logbook';
import { isProActive } from '@/domain/pro/entitlement';
import { findNextShotAt } from '@/domain/schedule/next-shot';
import type { ReminderStatus } from '@/domain/schedule/reminder';
import { countDosesLeft, listPenSupplies } from '@/domain/supplies/supplies';
import { toLocalDate, type Instant } from '@/domain/time/local-date';
import { isExportDue } from '@/domain/transfer/export-due';

const LOW_SUPPLY_DOSE_COUNT = 2;

export type HomeNotice =
  | Readonly<{ kind: 'overdue' }>
  | Readonly<{ kind: 'reminders-off'; canRequest: boolean }>
  | Readonly<{ kind: 'reminder-failed' }>
  | Readonly<{ kind: 'supply-low'; dosesLeft: number }>
  | Readonly<{ kind: 'export-due' }>;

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

  if (logbook.pens.length > 0 && isProActive(logbook.entitlement, now)) {
    const dosesLeft = countDosesLeft(listPenSupplies(logbook));
    if (dosesLeft < LOW_SUPPLY_DOSE_COUNT)
      notices.push({ kind: 'supply-low', dosesLeft });
  }

  if (isExportDue(logbook, toLocalDate(now)))
    notices.push({ kind: 'export-due' });

  return notices;
}
