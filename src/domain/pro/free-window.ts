import { sliceByDateRange } from '@/domain/shared/sorted-list';
import { getTrailingRange, type LocalDate } from '@/domain/time/local-date';

export const FREE_WINDOW_DAYS = 30;

/** The window has no end: after travel west, an entry can be dated after today. */
const MAX_DATE: LocalDate = '9999-01-01';

/** The rows that the free tier shows: today and the 29 days before. */
export function sliceFreeWindow<Row extends Readonly<{ localDate: LocalDate }>>(
  rows: readonly Row[],
  today: LocalDate,
): Row[] {
  return sliceByDateRange(rows, {
    from: getTrailingRange(today, FREE_WINDOW_DAYS).from,
    to: MAX_DATE,
  });
}
