import type { Logbook } from '@/domain/logbook/logbook';
import type { Services } from '@/domain/ports/services';
import type { TelemetryEvent } from '@/domain/ports/telemetry';
import { HOUR_MS } from '@/domain/time/local-date';

import { createAppStore } from './app-store';
import { createLogbookWriter } from './logbook-writer';
import { startAppLock } from './sync/app-lock';
import { startClockTicker } from './sync/clock-ticker';
import { startDeviceSync } from './sync/device-sync';
import { startEntitlementSync } from './sync/entitlement-sync';
import { createHealthSync } from './sync/health-sync';
import type { SyncContext } from './sync/sync-context';

/** On Android the app that receives a shared file may read it well after the share sheet closes. */
const TEMPORARY_FILE_LIFETIME_MS = HOUR_MS;

export type Runtime = ReturnType<typeof startRuntime>;

/** Creates the store around `recentLogbook` and starts the routines that keep it current. */
export function startRuntime(services: Services, recentLogbook: Logbook) {
  const store = createAppStore(recentLogbook, services.clock.now());
  const writer = createLogbookWriter(services, store);

  function trackEvent(event: TelemetryEvent): void {
    const { telemetryId } = store.getState().logbook.settings;
    if (telemetryId !== null) services.telemetry?.send(telemetryId, event);
  }

  const context: SyncContext = { services, store, writer, trackEvent };
  const clockTicker = startClockTicker(context);
  const deviceSync = startDeviceSync(context);
  const entitlementSync = startEntitlementSync(context);
  const healthSync = createHealthSync(context);
  const appLock = startAppLock(context);

  function handleForeground(): void {
    clockTicker.updateTime();
    for (const task of [deviceSync, entitlementSync, healthSync])
      void task.requestRun();
    services.files
      .deleteTemporaryFiles(services.clock.now() - TEMPORARY_FILE_LIFETIME_MS)
      .catch(() =>
        trackEvent({ name: 'operation_failed', operation: 'cleanup' }),
      );
  }

  const unsubscribeFromLifecycle = services.lifecycle.subscribe((state) => {
    if (state === 'active') handleForeground();
  });
  return {
    ...context,

    /** Call once the first frame is up. Rejects when the rest of the logbook cannot be read. */
    async finishLaunch(): Promise<void> {
      await writer.loadFully();
      handleForeground();
      trackEvent({ name: 'app_opened' });
    },
    handleForeground,
    syncDevice: deviceSync.requestRun,
    appLock,
    healthSync,
    entitlementSync,

    /** The database goes last, so that after any failure the user can still try again from Settings. */
    async deleteAllData(): Promise<void> {
      await services.files.deleteTemporaryFiles(Infinity);
      await services.push.dismissDelivered();
      await writer.eraseLogbook();
      store.setState({ healthStatus: 'idle' });
      void entitlementSync.requestRun();
    },

    async waitUntilIdle(): Promise<void> {
      for (const task of [entitlementSync, healthSync, writer, deviceSync])
        await task.waitUntilIdle();
    },

    stop(): void {
      unsubscribeFromLifecycle();
      for (const routine of [clockTicker, deviceSync, entitlementSync, appLock])
        routine.stop();
    },
  };
}
