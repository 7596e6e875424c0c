import type { Entry } from '@/domain/logbook/entries';
import type { Logbook } from '@/domain/logbook/logbook';
import { findLowerBound } from '@/domain/shared/sorted-list';
import {
  countDaysBetween,
  toLocalDate,
  type LocalDate,
} from '@/domain/time/local-date';

export const EXPORT_DUE_DAYS = 60;
export const EXPORT_SNOOZE_DAYS = 30;

/** Whether an entry dated after the last export is 60 days old, and the notice is not put off. */
export function isExportDue(
  { settings, shots, checkIns, weights }: Logbook,
  today: LocalDate,
): boolean {
  const { lastExportAt, exportNoticeSnoozedUntil } = settings;
  if (exportNoticeSnoozedUntil !== null && today < exportNoticeSnoozedUntil)
    return false;

  const exportedThrough =
    lastExportAt === null ? '' : toLocalDate(lastExportAt);
  return [shots, checkIns, weights].some((entries: readonly Entry[]) => {
    const oldestUnexported =
      entries[
        findLowerBound(entries, ({ localDate }) => localDate > exportedThrough)
      ];
    return (
      oldestUnexported !== undefined &&
      countDaysBetween(oldestUnexported.localDate, today) >= EXPORT_DUE_DAYS
    );
  });
}
