import { useMemo } from 'react';

import { useValueAfterPaint } from '@/components/shared/entry-list/use-value-after-paint';
import { buildTimeline, type EntryTableName } from '@/domain/logbook/entries';
import { useVisibleEntries } from '@/state/views/pro-views';

/** More than fill a tablet's screen. */
const FIRST_FRAME_ENTRY_COUNT = 30;

export type HistoryFilter = EntryTableName | 'all';

const NO_ENTRIES = { entries: [], hiddenCount: 0 };

function useFilteredEntries<Name extends EntryTableName>(
  name: Name,
  filter: HistoryFilter,
) {
  const visibleEntries = useVisibleEntries(name);
  return filter === 'all' || filter === name ? visibleEntries : NO_ENTRIES;
}

/**
 * The first frame gets only the newest entries, so it costs the same for any
 * size of log. The whole timeline follows in the next one.
 */
export function useTimeline(filter: HistoryFilter) {
  const shots = useFilteredEntries('shots', filter);
  const checkIns = useFilteredEntries('checkIns', filter);
  const weights = useFilteredEntries('weights', filter);

  const tables = useValueAfterPaint(
    useMemo(
      () => ({
        shots: shots.entries,
        checkIns: checkIns.entries,
        weights: weights.entries,
      }),
      [shots, checkIns, weights],
    ),
  );
  const limit = useValueAfterPaint(Infinity, FIRST_FRAME_ENTRY_COUNT);
  const entries = useMemo(() => buildTimeline(tables, limit), [tables, limit]);

  return {
    entries,
    hiddenCount: shots.hiddenCount + checkIns.hiddenCount + weights.hiddenCount,
  };
}
