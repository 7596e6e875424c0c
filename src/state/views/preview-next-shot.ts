import { applyChangeSet } from '@/domain/logbook/change-set';
import { findNextShotAt } from '@/domain/schedule/next-shot';
import type { Instant } from '@/domain/time/local-date';
import type { Action } from '@/state/actions/action';
import type { Runtime } from '@/state/runtime';

/** When the next shot would be due after `action`, without writing it. Null while paused. */
export function previewNextShotAt(
  { store, services }: Runtime,
  action: Action,
): Instant | null {
  const { logbook } = store.getState();
  const now = services.clock.now();
  const changes = action(logbook, { now, createId: services.random.createId });
  return findNextShotAt(applyChangeSet(logbook, changes), now);
}
