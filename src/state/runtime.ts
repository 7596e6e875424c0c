import type { Logbook } from '@/domain/logbook/logbook';
import type { Services } from '@/domain/ports/services';
import type { TelemetryEvent } from '@/domain/ports/telemetry';

import { createAppStore } from './app-store';
import { createLogbookWriter } from './logbook-writer';
import { startClockTicker } from './sync/clock-ticker';
import { startDeviceSync } from './sync/device-sync';
import type { SyncContext } from './sync/sync-context';

export type Runtime = ReturnType<typeof startRuntime>;

/** Creates the store around a loaded `logbook` and starts the routines that keep it current. */
export function startRuntime(services: Services, logbook: Logbook) {
  const store = createAppStore(logbook, services.clock.now());
  const writer = createLogbookWriter(services, store);

  function trackEvent(event: TelemetryEvent): void {
    const { telemetryId } = store.getState().logbook.settings;
    if (telemetryId !== null) services.telemetry?.send(telemetryId, event);
  }

  const context: SyncContext = { services, store, writer, trackEvent };
  const clockTicker = startClockTicker(context);
  const deviceSync = startDeviceSync(context);

  function handleForeground(): void {
    clockTicker.updateTime();
    void deviceSync.requestRun();
  }

  const unsubscribeFromLifecycle = services.lifecycle.subscribe((state) => {
    if (state === 'active') handleForeground();
  });
  handleForeground();
  trackEvent({ name: 'app_opened' });

  return {
    ...context,
    handleForeground,
    syncDevice: deviceSync.requestRun,

    async waitUntilIdle(): Promise<void> {
      await writer.waitUntilIdle();
      await deviceSync.waitUntilIdle();
    },

    stop(): void {
      unsubscribeFromLifecycle();
      clockTicker.stop();
      deviceSync.stop();
    },
  };
}
