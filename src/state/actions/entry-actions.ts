import {
  deriveEarlierRegimens,
  selectNewEntries,
} from '@/domain/csv/merge-entries';
import {
  isCheckIn,
  isShot,
  type Entry,
  type EntryTables,
} from '@/domain/logbook/entries';
import { sortRows } from '@/domain/logbook/table-order';

import type { Action } from './action';
import { deleteWeight } from './weight-actions';

export function deleteEntry(entry: Entry): Action {
  if (isShot(entry)) return () => ({ shots: { remove: [entry.id] } });
  if (isCheckIn(entry))
    return () => ({ checkIns: { remove: [entry.localDate] } });
  return deleteWeight(entry.id);
}

/** Adds what the logbook lacks and replaces nothing, so importing a file twice changes nothing. */
export function importEntries(imported: EntryTables): Action {
  return (logbook, { createId }) => {
    const { shots, checkIns, weights } = selectNewEntries(logbook, imported);
    const allShots = sortRows('shots', logbook.shots.concat(shots));
    return {
      ...(shots.length > 0 &&
        deriveEarlierRegimens(logbook.regimens, allShots, createId)),
      shots: { put: shots },
      checkIns: { put: checkIns },
      weights: { put: weights },
    };
  };
}
