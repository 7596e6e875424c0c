import type { Billing } from './billing';
import type {
  Clock,
  Haptics,
  Lifecycle,
  Locale,
  Random,
  SystemLinks,
} from './device';
import type { DeviceLock } from './device-lock';
import type { FileGateway } from './file-gateway';
import type { HealthStore } from './health-store';
import type { LogbookStorage } from './logbook-storage';
import type { Printer } from './printer';
import type { PushGateway } from './push-gateway';
import type { Telemetry } from './telemetry';
import type { WidgetGateway } from './widget-gateway';

/** Everything outside JavaScript that the app uses. An entry point builds it. */
export type Services = Readonly<{
  appVersion: string;
  locale: Locale;
  clock: Clock;
  random: Random;
  lifecycle: Lifecycle;
  links: SystemLinks;
  haptics: Haptics;
  storage: LogbookStorage;
  push: PushGateway;
  health: HealthStore;
  widget: WidgetGateway;
  files: FileGateway;
  printer: Printer;
  deviceLock: DeviceLock;
  /** Null when the build has no store adapter. */
  billing: Billing | null;
  /** Null when the build has no diagnostics adapter. */
  telemetry: Telemetry | null;
}>;
