import type { StepDay } from '@/domain/logbook/logbook';
import type { DateRange, Instant } from '@/domain/time/local-date';

/** iOS hides a refused read, so it never reports `denied`: reads are just empty. */
export type HealthAccess = 'granted' | 'denied' | 'unavailable';

/** As the store reports it: `kg` and `measuredAt` may be out of range or NaN. */
export type HealthWeightSample = Readonly<{
  uuid: string;
  measuredAt: Instant;
  kg: number;
}>;

/** Read-only. A read of a type that the user did not grant resolves with an empty list. */
export interface HealthStore {
  readonly name: 'Apple Health' | 'Health Connect';
  /** Shows the system prompt where the user has not yet answered it. */
  requestAccess(): Promise<HealthAccess>;
  /** Call before each sync. Shows no prompt once the user has answered. */
  checkAccess(): Promise<HealthAccess>;
  /** Every sample up to `until`, across all pages, in any order. */
  readWeights(until: Instant): Promise<readonly HealthWeightSample[]>;
  /** The store's own deduplicated daily totals. Days without steps are left out. */
  readDailySteps(range: DateRange): Promise<readonly StepDay[]>;
}
