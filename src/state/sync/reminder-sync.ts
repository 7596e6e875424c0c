import { planReminder } from '@/domain/schedule/reminder';
import { updateSettings } from '@/state/actions/settings-actions';

import type { SyncContext } from './sync-context';

/**
 * Makes the system's pending notifications match the logbook. It reschedules
 * every time, because neither system's pending list proves that an alarm is set.
 */
export async function syncReminder({
  services: { push, clock },
  store,
  writer,
  trackEvent,
}: SyncContext): Promise<void> {
  let notifId: string | null;
  try {
    const permission = await push.getPermission();
    for (const id of await push.listPendingIds()) await push.cancel(id);
    const reminder =
      permission === 'granted'
        ? planReminder(store.getState().logbook, clock.now())
        : null;
    notifId = reminder && (await push.schedule(reminder));
    store.setState({ reminderStatus: permission });
  } catch {
    store.setState({ reminderStatus: 'failed' });
    trackEvent({ name: 'operation_failed', operation: 'reminder' });
    return;
  }

  if (notifId !== store.getState().logbook.settings.notifId) {
    // The reminder is set even if this write fails, and the next run finds it by listing.
    await writer
      .dispatch(updateSettings({ notifId }))
      .catch(() =>
        trackEvent({ name: 'operation_failed', operation: 'write' }),
      );
  }
}
