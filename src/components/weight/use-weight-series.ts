import { useMemo } from 'react';

import type { WeightSeries } from '@/domain/chart/weight-chart';
import { FREE_WINDOW_DAYS } from '@/domain/pro/free-window';
import { sliceByDateRange } from '@/domain/shared/sorted-list';
import { getTrailingRange } from '@/domain/time/local-date';
import { useSetting, useTable, useToday } from '@/state/views/logbook-views';
import { useIsPro, useVisibleEntries } from '@/state/views/pro-views';

/** `value` is a number of days. */
export const CHART_RANGES = [
  { value: FREE_WINDOW_DAYS, label: '30D' },
  { value: 91, label: '3M' },
  { value: 183, label: '6M' },
  { value: 365, label: '1Y' },
  { value: Infinity, label: 'All' },
];

/** The visible weights of the last `dayCount` days. Dose markers need Pro. */
export function useWeightSeries(dayCount: number): WeightSeries {
  const { entries } = useVisibleEntries('weights');
  const regimens = useTable('regimens');
  const unit = useSetting('weightUnit');
  const today = useToday();
  const isPro = useIsPro();
  return useMemo(() => {
    const isAllTime = dayCount === Infinity;
    const latestDate = entries.at(-1)?.localDate ?? today;
    const range = {
      from: isAllTime
        ? (entries[0]?.localDate ?? today)
        : getTrailingRange(today, dayCount).from,
      to: latestDate > today ? latestDate : today,
    };
    return {
      weights: isAllTime ? entries : sliceByDateRange(entries, range),
      regimens: isPro ? regimens : [],
      range,
      unit,
    };
  }, [entries, regimens, unit, today, isPro, dayCount]);
}
