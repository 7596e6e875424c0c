import type { StepDay, Tables, WeightEntry } from '@/domain/logbook/logbook';
import type { HealthWeightSample } from '@/domain/ports/health-store';
import { getEntryZone } from '@/domain/time/entry-time';
import type { Instant } from '@/domain/time/local-date';
import {
  hasSameWeighing,
  listSimultaneous,
} from '@/domain/weight/same-weighing';
import { isValidWeightKg } from '@/domain/weight/weight-rules';

function isValidSample(
  { uuid, kg, measuredAt }: HealthWeightSample,
  now: Instant,
): boolean {
  return (
    Boolean(uuid) && isValidWeightKg(kg) && measuredAt > 0 && measuredAt <= now
  );
}

/**
 * The entries to put so that `weights` reflects `samples`. Invalid, deleted and
 * duplicated samples are skipped. Nothing is ever removed, because a missing
 * sample can also mean a withdrawn permission.
 */
export function mergeHealthWeights(
  {
    weights,
    deletedHealthSamples,
  }: Pick<Tables, 'weights' | 'deletedHealthSamples'>,
  samples: readonly HealthWeightSample[],
  { now, createId }: Readonly<{ now: Instant; createId: () => string }>,
): WeightEntry[] {
  const entryByUuid = new Map(
    weights.map((entry) => [entry.healthUuid, entry]),
  );
  const handledUuids = new Set(
    deletedHealthSamples.map((sample) => sample.healthUuid),
  );
  const validSamples = samples
    .filter((sample) => isValidSample(sample, now))
    .sort((first, second) => first.measuredAt - second.measuredAt);

  const added: WeightEntry[] = [];
  const corrected: WeightEntry[] = [];
  for (const sample of validSamples) {
    const { uuid, kg, measuredAt } = sample;
    if (handledUuids.has(uuid)) continue;
    handledUuids.add(uuid);

    const existing = entryByUuid.get(uuid);
    if (existing) {
      if (existing.measuredAt !== measuredAt)
        corrected.push({
          ...existing,
          kg,
          measuredAt,
          ...getEntryZone(measuredAt),
        });
      else if (existing.kg !== kg) corrected.push({ ...existing, kg });
      continue;
    }

    const isCopy =
      listSimultaneous(deletedHealthSamples, measuredAt).length > 0 ||
      hasSameWeighing(weights, sample) ||
      hasSameWeighing(added, sample);
    if (!isCopy)
      added.push({
        id: createId(),
        measuredAt,
        ...getEntryZone(measuredAt),
        kg,
        source: 'health',
        healthUuid: uuid,
        note: '',
      });
  }
  return added.concat(corrected);
}

/** The valid days of `fetched` whose total differs from the one in `cached`. */
export function listChangedStepDays(
  cached: readonly StepDay[],
  fetched: readonly StepDay[],
): StepDay[] {
  const stepsByDate = new Map(
    cached.map(({ localDate, steps }) => [localDate, steps]),
  );
  return fetched.filter(
    ({ localDate, steps }) =>
      Number.isSafeInteger(steps) &&
      steps >= 0 &&
      stepsByDate.get(localDate) !== steps,
  );
}
