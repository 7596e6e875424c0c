import {
  addLocalDays,
  getTrailingRange,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '@/domain/time/local-date';
import { updateSettings } from '@/state/actions/settings-actions';
import {
  disableHealthSync,
  importHealthWeights,
  importStepDays,
} from '@/state/actions/weight-actions';
import type { HealthStatus } from '@/state/app-store';

import { createCoalescedTask } from './coalesced-task';
import type { SyncContext } from './sync-context';

const INITIAL_STEP_DAYS = 365;

/** A watch can deliver its steps days late. */
const STEP_REFRESH_DAYS = 14;

function getStepRange(
  lastCachedDate: LocalDate | undefined,
  today: LocalDate,
): DateRange {
  return lastCachedDate
    ? { from: addLocalDays(lastCachedDate, -STEP_REFRESH_DAYS), to: today }
    : getTrailingRange(today, INITIAL_STEP_DAYS);
}

export function createHealthSync({
  services: { health, clock },
  store,
  writer,
  trackEvent,
}: SyncContext) {
  async function readHealthStore(): Promise<HealthStatus> {
    const access = await health.checkAccess();
    if (access !== 'granted') return access;

    // Every weight is read each time, because a scale's app can add old ones at any moment.
    const samples = await health.readWeights(clock.now());
    await writer.dispatch(importHealthWeights(samples));

    const lastCachedDate = store.getState().logbook.stepDays.at(-1)?.localDate;
    await writer.dispatch(
      importStepDays(
        await health.readDailySteps(
          getStepRange(lastCachedDate, toLocalDate(clock.now())),
        ),
      ),
    );
    return samples.length === 0 ? 'empty' : 'synced';
  }

  function reportFailure(): HealthStatus {
    trackEvent({ name: 'operation_failed', operation: 'health' });
    return 'failed';
  }

  const isEnabled = () => store.getState().logbook.settings.healthSync;

  const task = createCoalescedTask(async () => {
    if (!isEnabled()) return;
    const healthStatus = await readHealthStore().catch(reportFailure);
    if (isEnabled()) store.setState({ healthStatus });
  });

  /** Enabling asks for access first, and stays off without it. Rejects when the setting cannot be written. */
  async function setEnabled(shouldEnable: boolean): Promise<void> {
    if (!shouldEnable) {
      await writer.dispatch(disableHealthSync);
      store.setState({ healthStatus: 'idle' });
      return;
    }
    const access = await health.requestAccess().catch(reportFailure);
    store.setState({ healthStatus: access === 'granted' ? 'idle' : access });
    if (access !== 'granted') return;
    await writer.dispatch(updateSettings({ healthSync: true }));
    await task.requestRun();
  }

  return { ...task, setEnabled };
}
