import type { CheckIn, Severity } from '@/domain/logbook/logbook';

import { getEffectKey } from './side-effects';

export type EffectCount = Readonly<{
  type: string;
  dayCount: number;
  severitySum: number;
  highestSeverity: Severity;
}>;

/** One count per effect recorded in `checkIns`, most frequent first. */
export function countEffects(checkIns: readonly CheckIn[]): EffectCount[] {
  const countByKey = new Map<string, EffectCount>();
  for (const { effects } of checkIns) {
    for (const { type, severity } of effects) {
      const key = getEffectKey(type);
      const count = countByKey.get(key) ?? {
        type,
        dayCount: 0,
        severitySum: 0,
        highestSeverity: severity,
      };
      countByKey.set(key, {
        type: count.type,
        dayCount: count.dayCount + 1,
        severitySum: count.severitySum + severity,
        highestSeverity:
          severity > count.highestSeverity ? severity : count.highestSeverity,
      });
    }
  }
  return [...countByKey.values()].sort(
    (first, second) => second.dayCount - first.dayCount,
  );
}
