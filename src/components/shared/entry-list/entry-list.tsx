import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/domain/logbook/entries';
import { FREE_WINDOW_DAYS } from '@/domain/pro/free-window';
import { formatCount } from '@/domain/shared/text';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { spacing } from '@/ui/theme';

type EntryListProps = Readonly<{
  entries: readonly Entry[];
  renderEntry: ListRenderItem<Entry>;
  header: ReactNode;
  /** How many entries the free window hides. */
  hiddenCount: number;
}>;

/** A long jump mounts many rows for a moment, and by default the list keeps them all. */
const RECYCLE_POOL_SIZE = 10;

const KEEP_SCROLL_OFFSET = { disabled: true };

function getEntryKey(entry: Entry): string {
  return entry.id;
}

/** A virtualised list of entries that ends with the lock row. */
export function EntryList({
  entries,
  renderEntry,
  header,
  hiddenCount,
}: EntryListProps) {
  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      // By default the list scrolls to hold its rows still, which hides a new entry above them.
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        hiddenCount === 0 ? null : (
          <View style={styles.footer}>
            <RowGroup>
              <ListRow
                icon="lock"
                tag="Pro"
                title={formatCount(hiddenCount, 'older entry', 'older entries')}
                detail={`Kept on this phone and in every export. The free plan shows ${FREE_WINDOW_DAYS} days.`}
                onPress={() => router.navigate('/paywall')}
              />
            </RowGroup>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { paddingTop: spacing.md },
});
