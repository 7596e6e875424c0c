import type { WeightEntry } from '@/domain/logbook/logbook';
import { findLowerBound } from '@/domain/shared/sorted-list';
import { MINUTE_MS, type Instant } from '@/domain/time/local-date';

/** An app that copies a weighing may round it to the minute and to 0.1 kg. */
const TIME_TOLERANCE_MS = MINUTE_MS;
const WEIGHT_TOLERANCE_KG = 0.06;

type Weighing = Pick<WeightEntry, 'measuredAt' | 'kg'>;

function isSameWeight(firstKg: number, secondKg: number): boolean {
  return Math.abs(firstKg - secondKg) <= WEIGHT_TOLERANCE_KG;
}

/** The rows measured less than a minute from `instant`. `rows` is oldest first. */
export function listSimultaneous<Row extends Pick<Weighing, 'measuredAt'>>(
  rows: readonly Row[],
  instant: Instant,
): Row[] {
  return rows.slice(
    findLowerBound(rows, (row) => row.measuredAt > instant - TIME_TOLERANCE_MS),
    findLowerBound(
      rows,
      (row) => row.measuredAt >= instant + TIME_TOLERANCE_MS,
    ),
  );
}

export function hasSameWeighing(
  weights: readonly Weighing[],
  { measuredAt, kg }: Weighing,
): boolean {
  return listSimultaneous(weights, measuredAt).some((entry) =>
    isSameWeight(entry.kg, kg),
  );
}
