import type { CheckIn, Regimen, Tables } from '@/domain/logbook/logbook';
import { DAYS_PER_WEEK } from '@/domain/schedule/countdown';
import { findLowerBound } from '@/domain/shared/sorted-list';
import { countDaysBetween } from '@/domain/time/local-date';

import { countEffects, type EffectCount } from './effect-counts';

/** Counts are only meaningful beside the number of days that could have recorded them. */
export type EffectSummary = Readonly<{
  checkInCount: number;
  effects: readonly EffectCount[];
}>;

export function summarizeEffects(checkIns: readonly CheckIn[]): EffectSummary {
  return { checkInCount: checkIns.length, effects: countEffects(checkIns) };
}

/** Newest period first. */
export function summarizeByDosePeriod({
  regimens,
  checkIns,
}: Pick<Tables, 'regimens' | 'checkIns'>): (EffectSummary & {
  regimen: Regimen;
})[] {
  return regimens.toReversed().map((regimen) => {
    const { startedOn, endedOn } = regimen;
    const startIndex = findLowerBound(
      checkIns,
      ({ localDate }) => localDate >= startedOn,
    );
    const endIndex = findLowerBound(
      checkIns,
      ({ localDate }) => endedOn !== null && localDate >= endedOn,
    );
    return {
      regimen,
      ...summarizeEffects(checkIns.slice(startIndex, endIndex)),
    };
  });
}

/** Index 0 is the shot day and index 7 is seven days or more. Days before the first shot are left out. */
export function summarizeByDaySinceShot({
  shots,
  checkIns,
}: Pick<Tables, 'shots' | 'checkIns'>): EffectSummary[] {
  const groups = Array.from({ length: DAYS_PER_WEEK + 1 }, (): CheckIn[] => []);
  const shotDates = shots.map((shot) => shot.localDate).sort();
  for (const checkIn of checkIns) {
    const lastShotDate =
      shotDates[
        findLowerBound(shotDates, (date) => date > checkIn.localDate) - 1
      ];
    if (lastShotDate === undefined) continue;
    groups[
      Math.min(countDaysBetween(lastShotDate, checkIn.localDate), DAYS_PER_WEEK)
    ]?.push(checkIn);
  }
  return groups.map(summarizeEffects);
}
