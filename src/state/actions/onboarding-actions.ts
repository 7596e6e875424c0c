import { replaceRegimens, type Dosage } from '@/domain/dose/regimens';
import type { Shot, WeightEntry } from '@/domain/logbook/logbook';
import type { WeeklySlot } from '@/domain/schedule/next-shot';
import { getEntryZone } from '@/domain/time/entry-time';
import { toLocalDate } from '@/domain/time/local-date';
import type { WeightUnit } from '@/domain/weight/weight-units';

import type { Action } from './action';

type OnboardingAnswers = Readonly<{
  dosage: Dosage;
  slot: WeeklySlot;
  weightUnit: WeightUnit;
  startWeightKg: number | null;
  lastShot: Pick<Shot, 'takenAt' | 'siteId'> | null;
}>;

export function completeOnboarding({
  dosage,
  slot,
  weightUnit,
  startWeightKg,
  lastShot,
}: OnboardingAnswers): Action {
  return ({ regimens }, { now, createId }) => {
    const shots: Shot[] = lastShot
      ? [
          {
            id: createId(),
            ...lastShot,
            ...getEntryZone(lastShot.takenAt),
            ...dosage,
            penId: null,
            note: '',
            createdAt: now,
          },
        ]
      : [];
    const weights: WeightEntry[] =
      startWeightKg === null
        ? []
        : [
            {
              id: createId(),
              measuredAt: now,
              ...getEntryZone(now),
              kg: startWeightKg,
              source: 'manual',
              healthUuid: null,
              note: '',
            },
          ];
    const regimenChanges = replaceRegimens(regimens, [
      {
        id: createId(),
        ...dosage,
        startedOn: toLocalDate(lastShot?.takenAt ?? now),
      },
    ]);
    return {
      ...regimenChanges,
      settings: {
        ...regimenChanges.settings,
        ...slot,
        weightUnit,
        disclaimerAcceptedAt: now,
      },
      shots: { put: shots },
      weights: { put: weights },
    };
  };
}
