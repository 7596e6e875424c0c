import type { ListRenderItem } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { HealthSyncCard } from '@/components/health/health-sync-card';
import { EntryList } from '@/components/shared/entry-list/entry-list';
import {
  EntryRow,
  openEntryForm,
} from '@/components/shared/entry-list/entry-row';
import { useValueAfterPaint } from '@/components/shared/entry-list/use-value-after-paint';
import type { Entry } from '@/domain/logbook/entries';
import { FREE_WINDOW_DAYS } from '@/domain/pro/free-window';
import { useIsPro, useVisibleEntries } from '@/state/views/pro-views';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { CardSegment } from '@/ui/card-segment';
import { EmptyState } from '@/ui/empty-state';
import { ScreenFrame } from '@/ui/screen-frame';
import { SegmentedControl } from '@/ui/segmented-control';

import { CHART_RANGES, useWeightSeries } from './use-weight-series';
import { WeightChartView } from './weight-chart-view';
import { WeightHeadline } from './weight-headline';

export function WeightScreen() {
  const isPro = useIsPro();
  const isRangeLocked = (rangeDayCount: number) =>
    !isPro && rangeDayCount > FREE_WINDOW_DAYS;
  const [chosenDayCount, setChosenDayCount] = useState(FREE_WINDOW_DAYS);
  const dayCount = isRangeLocked(chosenDayCount)
    ? FREE_WINDOW_DAYS
    : chosenDayCount;

  const { entries, hiddenCount } = useVisibleEntries('weights');
  const series = useWeightSeries(dayCount);
  const listedWeights = useValueAfterPaint(series.weights);
  const rows = useMemo(() => listedWeights.toReversed(), [listedWeights]);

  const renderEntry = useCallback<ListRenderItem<Entry>>(
    ({ item, index }) => (
      <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
        <EntryRow entry={item} showsDate onPress={() => openEntryForm(item)} />
      </CardSegment>
    ),
    [rows.length],
  );

  /** A locked range is remembered, so it shows as soon as the paywall unlocks it. */
  function chooseRange(rangeDayCount: number): void {
    setChosenDayCount(rangeDayCount);
    if (isRangeLocked(rangeDayCount)) router.navigate('/paywall');
  }

  const header = (
    <>
      {entries.length + hiddenCount === 0 ? (
        <EmptyState
          icon="activity"
          title="No weights yet"
          message="Add one whenever you like, or read them from your phone's health store."
        />
      ) : (
        <Card>
          <WeightHeadline series={series} />
          <SegmentedControl
            label="Range"
            segments={CHART_RANGES.map((range) => ({
              ...range,
              isLocked: isRangeLocked(range.value),
            }))}
            value={dayCount}
            onChange={chooseRange}
          />
          {series.weights.length > 0 && <WeightChartView series={series} />}
        </Card>
      )}
      <HealthSyncCard />
    </>
  );

  return (
    <ScreenFrame
      title="Weight"
      headerAction={
        <Button
          label="Add"
          accessibleName="Add weight"
          icon="plus"
          isCompact
          onPress={() => router.navigate('/weights/new')}
        />
      }
    >
      <EntryList
        entries={rows}
        renderEntry={renderEntry}
        header={header}
        hiddenCount={hiddenCount}
      />
    </ScreenFrame>
  );
}
