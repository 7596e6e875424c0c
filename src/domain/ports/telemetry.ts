import type { PlanId } from './billing';

/** A closed set. Every field is a literal union, so no event can carry a user's value. */
export type TelemetryEvent =
  | Readonly<{ name: 'app_opened' }>
  | Readonly<{ name: 'paywall_opened' }>
  | Readonly<{ name: 'purchase_completed'; planId: PlanId }>
  | Readonly<{
      name: 'operation_failed';
      operation:
        | 'write'
        | 'reminder'
        | 'widget'
        | 'billing'
        | 'health'
        | 'cleanup'
        | 'lock'
        | 'render';
    }>;

export interface Telemetry {
  send(anonymousId: string, event: TelemetryEvent): void;
}
