import type { ListRenderItem } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ProFeatureRow } from '@/components/pro/pro-feature-row';
import { EntryList } from '@/components/shared/entry-list/entry-list';
import { useDateFormatter } from '@/components/shared/use-services';
import type { Entry } from '@/domain/logbook/entries';
import { useToday } from '@/state/views/logbook-views';
import { Button } from '@/ui/button';
import { CardSegment } from '@/ui/card-segment';
import { EmptyState } from '@/ui/empty-state';
import { RowGroup } from '@/ui/row-group';
import { ScreenFrame } from '@/ui/screen-frame';
import { SegmentedControl, type Segment } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';

import { SwipeableEntryRow } from './swipeable-entry-row';
import { useTimeline, type HistoryFilter } from './use-timeline';

const FILTERS: readonly Segment<HistoryFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'shots', label: 'Shots' },
  { value: 'checkIns', label: 'Check-ins' },
  { value: 'weights', label: 'Weights' },
];

export function HistoryScreen() {
  const formatter = useDateFormatter();
  const today = useToday();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const { entries, hiddenCount } = useTimeline(filter);

  const renderEntry = useCallback<ListRenderItem<Entry>>(
    ({ item: entry, index }) => {
      const isFirstOfDay = entries[index - 1]?.localDate !== entry.localDate;
      return (
        <>
          {isFirstOfDay && (
            <Text
              role="heading"
              aria-level={2}
              variant="captionBold"
              color="softText"
              style={[styles.day, index > 0 && styles.laterDay]}
            >
              {formatter.formatRelativeDay(entry.localDate, today)}
            </Text>
          )}
          <CardSegment
            isFirst={isFirstOfDay}
            isLast={entries[index + 1]?.localDate !== entry.localDate}
          >
            <SwipeableEntryRow entry={entry} />
          </CardSegment>
        </>
      );
    },
    [entries, formatter, today],
  );

  const header = (
    <>
      <RowGroup>
        <ProFeatureRow route="/site-rotation" />
        <ProFeatureRow route="/trends" />
      </RowGroup>
      <SegmentedControl
        label="Show"
        segments={FILTERS}
        value={filter}
        onChange={setFilter}
      />
      {entries.length === 0 && (
        <EmptyState
          icon="list"
          title={hiddenCount > 0 ? 'Nothing recent' : 'Nothing here yet'}
          message="Shots, check-ins and weights appear here as you add them."
        >
          <Button
            label="Import from a CSV file"
            variant="tinted"
            onPress={() => router.navigate('/import-csv')}
          />
        </EmptyState>
      )}
    </>
  );

  return (
    <GestureHandlerRootView>
      <ScreenFrame title="History">
        <EntryList
          entries={entries}
          renderEntry={renderEntry}
          header={header}
          hiddenCount={hiddenCount}
        />
      </ScreenFrame>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  laterDay: { paddingTop: spacing.lg },
});
