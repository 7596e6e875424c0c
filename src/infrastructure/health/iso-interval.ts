import {
  addLocalDays,
  type DateRange,
  type LocalDate,
} from '@/domain/time/local-date';
import { joinDateTime, toInstant } from '@/domain/time/wall-clock';

function toIsoMidnight(localDate: LocalDate): string {
  return new Date(toInstant(joinDateTime(localDate, '00:00'))).toISOString();
}

/** The local midnights that enclose `range`, as UTC instants. */
export function toIsoInterval({ from, to }: DateRange) {
  return {
    start: toIsoMidnight(from),
    end: toIsoMidnight(addLocalDays(to, 1)),
  };
}
