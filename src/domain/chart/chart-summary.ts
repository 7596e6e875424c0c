import { formatCount } from '@/domain/shared/text';
import type { DateFormatter } from '@/domain/time/date-formatter';
import { formatWeight } from '@/domain/weight/weight-units';

import { listDoseChanges } from './dose-markers';
import { findWeightExtent, type WeightSeries } from './weight-chart';

/** The chart in words, for screen readers. */
export function summarizeWeightSeries(
  { weights, regimens, range, unit }: WeightSeries,
  { formatDate }: DateFormatter,
): string {
  const [first, latest] = [weights[0], weights.at(-1)].map(
    (entry) =>
      entry &&
      `${formatWeight(entry.kg, unit)} on ${formatDate(entry.localDate)}`,
  );
  const { minKg, maxKg } = findWeightExtent(weights);
  return [
    `Weight chart, ${formatCount(weights.length, 'entry', 'entries')}.`,
    `First ${first}. Latest ${latest}.`,
    `Lowest ${formatWeight(minKg, unit)}, highest ${formatWeight(maxKg, unit)}.`,
    ...listDoseChanges(regimens, range).map(
      ({ text, startedOn }) =>
        `Changed to ${text} on ${formatDate(startedOn)}.`,
    ),
  ].join(' ');
}
