import {
  addLocalDays,
  type DateRange,
  type LocalDate,
} from '@/domain/time/local-date';

/** UTC offsets span 26 hours, so `localDate` can lag instant order by two dates. */
const MAX_DATE_INVERSION_DAYS = 2;

/** Binary search: the first index where `predicate` holds, or `rows.length`. */
export function findLowerBound<Row>(
  rows: readonly Row[],
  predicate: (row: Row) => boolean,
): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(rows[middle] as Row)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The rows dated within `range`, in O(log n + matches). `rows` is oldest first. */
export function sliceByDateRange<
  Row extends Readonly<{ localDate: LocalDate }>,
>(rows: readonly Row[], { from, to }: DateRange): Row[] {
  const paddedFrom = addLocalDays(from, -MAX_DATE_INVERSION_DAYS);
  const paddedTo = addLocalDays(to, MAX_DATE_INVERSION_DAYS);
  return rows
    .slice(
      findLowerBound(rows, (row) => row.localDate >= paddedFrom),
      findLowerBound(rows, (row) => row.localDate > paddedTo),
    )
    .filter((row) => row.localDate >= from && row.localDate <= to);
}
