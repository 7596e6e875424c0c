import type { Services } from '@/domain/ports/services';
import type { TelemetryEvent } from '@/domain/ports/telemetry';
import type { AppStore } from '@/state/app-store';
import type { LogbookWriter } from '@/state/logbook-writer';

export type SyncContext = Readonly<{
  services: Services;
  store: AppStore;
  writer: LogbookWriter;
  /** Does nothing unless the user has switched diagnostics on. */
  trackEvent: (event: TelemetryEvent) => void;
}>;
