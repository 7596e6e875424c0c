import { isSameDosage, type Dosage } from '@/domain/dose/regimens';
import type { Pen, Tables } from '@/domain/logbook/logbook';
import { DAYS_PER_WEEK } from '@/domain/schedule/countdown';
import {
  addLocalDays,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/domain/time/local-date';

/** A pen is finished when `dosesLeft` is 0, by count or by hand. */
export type PenSupply = Pen &
  Readonly<{ dosesUsed: number; dosesLeft: number }>;

export function listPenSupplies({
  pens,
  shots,
}: Pick<Tables, 'pens' | 'shots'>): PenSupply[] {
  const shotCountByPenId = new Map<string, number>();
  for (const { penId } of shots) {
    if (penId !== null)
      shotCountByPenId.set(penId, (shotCountByPenId.get(penId) ?? 0) + 1);
  }
  return pens.map((pen) => {
    const dosesUsed =
      pen.initialDosesUsed + (shotCountByPenId.get(pen.id) ?? 0);
    return {
      ...pen,
      dosesUsed,
      dosesLeft: pen.finishedManually
        ? 0
        : Math.max(0, pen.totalDoses - dosesUsed),
    };
  });
}

export function countDosesLeft(supplies: readonly PenSupply[]): number {
  return supplies.reduce((sum, { dosesLeft }) => sum + dosesLeft, 0);
}

/** The date of the last dose. An overdue shot counts from today. Null with no doses or while paused. */
export function findRunOutDate(
  dosesLeft: number,
  nextShotAt: Instant | null,
  now: Instant,
): LocalDate | null {
  if (dosesLeft === 0 || nextShotAt === null) return null;
  return addLocalDays(
    toLocalDate(Math.max(nextShotAt, now)),
    (dosesLeft - 1) * DAYS_PER_WEEK,
  );
}

/** The active pen with this medicine and strength: one already in use, or else the oldest. */
export function findMatchingPen(
  supplies: readonly PenSupply[],
  dosage: Dosage,
): PenSupply | undefined {
  const matches = supplies.filter(
    (pen) => pen.dosesLeft > 0 && isSameDosage(pen, dosage),
  );
  return matches.find((pen) => pen.dosesUsed > 0) ?? matches[0];
}
