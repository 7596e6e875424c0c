import type { ChangeSet } from '@/domain/logbook/change-set';
import type { Regimen } from '@/domain/logbook/logbook';
import { sortRows } from '@/domain/logbook/table-order';
import { equalsIgnoringCase } from '@/domain/shared/text';
import type { LocalDate } from '@/domain/time/local-date';

export type Dosage = Pick<Regimen, 'medName' | 'doseMcg'>;

export const MEDICINE_SUGGESTIONS = ['semaglutide', 'tirzepatide'] as const;

export function isSameDosage(first: Dosage, second: Dosage): boolean {
  return (
    first.doseMcg === second.doseMcg &&
    equalsIgnoringCase(first.medName, second.medName)
  );
}

/** The regimen of `localDate`, or the first regimen for an earlier date. */
export function findDosageFor(
  regimens: readonly Regimen[],
  localDate: LocalDate,
): Dosage | undefined {
  return (
    regimens.findLast((regimen) => regimen.startedOn <= localDate) ??
    regimens[0]
  );
}

/**
 * Builds the change set that replaces `current` with `next`. It ends each
 * regimen where the following one starts and keeps `settings.medName` equal to
 * the active one's. Of two that share `startedOn`, the later in `next` is kept.
 */
export function replaceRegimens(
  current: readonly Regimen[],
  next: readonly Omit<Regimen, 'endedOn'>[],
): ChangeSet {
  const byStartDate = new Map(
    next.map((regimen) => [regimen.startedOn, { ...regimen, endedOn: null }]),
  );
  const chained = sortRows('regimens', [...byStartDate.values()]).map(
    (regimen, index, sorted) => ({
      ...regimen,
      endedOn: sorted[index + 1]?.startedOn ?? null,
    }),
  );
  const active = chained.at(-1);
  if (!active)
    throw new RangeError('replaceRegimens: `next` must not be empty');
  return {
    regimens: { remove: current.map((regimen) => regimen.id), put: chained },
    settings: { medName: active.medName },
  };
}
