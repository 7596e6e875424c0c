import { isCheckIn, isShot, type Entry } from '@/domain/logbook/entries';

import type { Action } from './action';
import { deleteWeight } from './weight-actions';

export function deleteEntry(entry: Entry): Action {
  if (isShot(entry)) return () => ({ shots: { remove: [entry.id] } });
  if (isCheckIn(entry))
    return () => ({ checkIns: { remove: [entry.localDate] } });
  return deleteWeight(entry.id);
}
