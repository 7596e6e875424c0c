import { planReminder } from '@/domain/schedule/reminder';
import { getUtcOffsetMinutes } from '@/domain/time/entry-time';
import { MINUTE_MS } from '@/domain/time/local-date';
import { buildWidgetPayload } from '@/domain/widget/widget-payload';
import type { AppState } from '@/state/app-store';

import { createCoalescedTask } from './coalesced-task';
import { syncReminder } from './reminder-sync';
import type { SyncContext } from './sync-context';

/** True for any write except the one in which `syncReminder` stores a new id. */
function hasLogbookChanged(state: AppState, previous: AppState): boolean {
  const { notifId } = state.logbook.settings;
  const isOwnWrite =
    notifId !== null && notifId !== previous.logbook.settings.notifId;
  return state.logbook !== previous.logbook && !isOwnWrite;
}

/** Looks a minute back, so that the tick never cancels a reminder just as it fires. */
function hasReminderFired(
  { logbook, now }: AppState,
  previous: AppState,
): boolean {
  return (
    planReminder(logbook, now - MINUTE_MS)?.at !==
    planReminder(logbook, previous.now - MINUTE_MS)?.at
  );
}

async function syncWidget({
  services,
  store,
  trackEvent,
}: SyncContext): Promise<void> {
  try {
    await services.widget.update(
      buildWidgetPayload(store.getState().logbook, services.clock.now()),
    );
  } catch {
    trackEvent({ name: 'operation_failed', operation: 'widget' });
  }
}

/** The one subscriber that keeps the reminder and the widget in step with the store. */
export function startDeviceSync(context: SyncContext) {
  const task = createCoalescedTask(async () => {
    await Promise.all([syncReminder(context), syncWidget(context)]);
  });

  let previousOffset = getUtcOffsetMinutes(context.store.getState().now);
  const stop = context.store.subscribe((state, previous) => {
    const offset = getUtcOffsetMinutes(state.now);
    if (
      hasLogbookChanged(state, previous) ||
      offset !== previousOffset ||
      hasReminderFired(state, previous)
    ) {
      void task.requestRun();
    }
    previousOffset = offset;
  });

  return { ...task, stop };
}
