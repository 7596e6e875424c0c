import { useMemo } from 'react';

import type { EntryTableName } from '@/domain/logbook/entries';
import type { RowByTable } from '@/domain/logbook/logbook';
import { isProActive } from '@/domain/pro/entitlement';
import { sliceFreeWindow } from '@/domain/pro/free-window';
import { listPenSupplies, type PenSupply } from '@/domain/supplies/supplies';

import { useTable, useToday } from './logbook-views';
import { useAppState } from './use-runtime';

export function useIsPro(): boolean {
  return useAppState(({ logbook, now }) =>
    isProActive(logbook.entitlement, now),
  );
}

/** The one selector that applies the free window. `hiddenCount` is what the lock row reports. */
export function useVisibleEntries<Name extends EntryTableName>(name: Name) {
  const allEntries: readonly RowByTable[Name][] = useTable(name);
  const today = useToday();
  const isPro = useIsPro();
  return useMemo(() => {
    const entries = isPro ? allEntries : sliceFreeWindow(allEntries, today);
    return { entries, hiddenCount: allEntries.length - entries.length };
  }, [allEntries, today, isPro]);
}

export function usePenSupplies(): readonly PenSupply[] {
  const pens = useTable('pens');
  const shots = useTable('shots');
  return useMemo(() => listPenSupplies({ pens, shots }), [pens, shots]);
}
