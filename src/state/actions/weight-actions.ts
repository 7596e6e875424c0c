import {
  listChangedStepDays,
  mergeHealthWeights,
} from '@/domain/health/merge-health-data';
import type { ChangeSet } from '@/domain/logbook/change-set';
import type { StepDay, WeightEntry } from '@/domain/logbook/logbook';
import type { HealthWeightSample } from '@/domain/ports/health-store';

import type { Action } from './action';

function buildTombstone(entry: WeightEntry | undefined): ChangeSet {
  return entry?.healthUuid
    ? {
        deletedHealthSamples: {
          put: [{ healthUuid: entry.healthUuid, measuredAt: entry.measuredAt }],
        },
      }
    : {};
}

/** Changing a Health entry's value or time makes it a manual one, which a sync leaves alone. */
export function saveWeight(
  draft: Omit<WeightEntry, 'source' | 'healthUuid'>,
): Action {
  return ({ weights }) => {
    const existing = weights.find(({ id }) => id === draft.id);
    if (existing?.kg === draft.kg && existing.measuredAt === draft.measuredAt) {
      return { weights: { put: [{ ...existing, ...draft }] } };
    }
    return {
      ...buildTombstone(existing),
      weights: { put: [{ ...draft, source: 'manual', healthUuid: null }] },
    };
  };
}

export function deleteWeight(weightId: string): Action {
  return ({ weights }) => ({
    ...buildTombstone(weights.find(({ id }) => id === weightId)),
    weights: { remove: [weightId] },
  });
}

// Both imports check the setting, because it can be switched off, or the logbook erased, during the read.

export function importHealthWeights(
  samples: readonly HealthWeightSample[],
): Action {
  return (logbook, context) =>
    logbook.settings.healthSync
      ? { weights: { put: mergeHealthWeights(logbook, samples, context) } }
      : {};
}

export function importStepDays(fetched: readonly StepDay[]): Action {
  return ({ settings, stepDays }) =>
    settings.healthSync
      ? { stepDays: { put: listChangedStepDays(stepDays, fetched) } }
      : {};
}

/** Imported weights are entries and stay. Steps are a cache and go. */
export const disableHealthSync: Action = ({ stepDays }) => ({
  settings: { healthSync: false },
  stepDays: { remove: stepDays.map(({ localDate }) => localDate) },
});
