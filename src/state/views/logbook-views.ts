import { useMemo } from 'react';

import { isSetUp, type TableName, type Tables } from '@/domain/logbook/logbook';
import type { Settings } from '@/domain/logbook/settings';
import { findNextShotAt } from '@/domain/schedule/next-shot';
import {
  findLastShotBySite,
  findLeastRecentSite,
} from '@/domain/sites/site-usage';
import type { Instant, LocalDate } from '@/domain/time/local-date';

import { useAppState } from './use-runtime';

export function useToday(): LocalDate {
  return useAppState((state) => state.today);
}

export function useIsSetUp(): boolean {
  return useAppState((state) => isSetUp(state.logbook));
}

export function useSetting<Field extends keyof Settings>(
  field: Field,
): Settings[Field] {
  return useAppState((state) => state.logbook.settings[field]);
}

/** Every row, oldest first, regardless of the free window. */
export function useTable<Name extends TableName>(name: Name): Tables[Name] {
  return useAppState((state) => state.logbook[name]);
}

/** Null while paused. */
export function useNextShotAt(): Instant | null {
  return useAppState(({ logbook, now }) => findNextShotAt(logbook, now));
}

export function useSiteUsage() {
  const shots = useTable('shots');
  const enabledSiteIds = useSetting('enabledSiteIds');
  return useMemo(() => {
    const lastShots = findLastShotBySite(shots);
    return {
      lastShots,
      leastRecentSiteId: findLeastRecentSite(lastShots, enabledSiteIds),
    };
  }, [shots, enabledSiteIds]);
}
