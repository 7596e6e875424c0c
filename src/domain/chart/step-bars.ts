import type { StepDay } from '@/domain/logbook/logbook';
import { countDaysBetween, type DateRange } from '@/domain/time/local-date';

import type { TimeAxis } from './time-axis';

const MAX_BAR_COUNT = 46;

export function computeMeanSteps(stepDays: readonly StepDay[]): number {
  return Math.round(
    stepDays.reduce((sum, { steps }) => sum + steps, 0) / stepDays.length,
  );
}

/** One bar a day or, over a long range, one for the daily mean of several. `fraction` is relative to the tallest. */
export function buildStepBars(
  stepDays: readonly StepDay[],
  { from, to }: DateRange,
  { left, right }: TimeAxis,
) {
  const dayCount = countDaysBetween(from, to) + 1;
  const barCount = Math.min(dayCount, MAX_BAR_COUNT);
  const groups = Array.from({ length: barCount }, (): StepDay[] => []);
  for (const day of stepDays)
    groups[
      Math.floor((countDaysBetween(from, day.localDate) * barCount) / dayCount)
    ]?.push(day);

  const means = groups.map((days) =>
    days.length > 0 ? computeMeanSteps(days) : 0,
  );
  const highestMean = Math.max(...means);
  return means.flatMap((mean, index) =>
    mean > 0
      ? [
          {
            x: left + ((index + 0.5) * (right - left)) / barCount,
            fraction: mean / highestMean,
          },
        ]
      : [],
  );
}
