import type { SiteId } from '@/domain/sites/sites';
import type { EntryZone } from '@/domain/time/entry-time';
import type { Instant, LocalDate } from '@/domain/time/local-date';

import { DEFAULT_SETTINGS, type Settings } from './settings';

/** A medicine and dose over the half-open range [startedOn, endedOn). */
export type Regimen = Readonly<{
  id: string;
  medName: string;
  doseMcg: number;
  startedOn: LocalDate;
  /** Null for the one active regimen. */
  endedOn: LocalDate | null;
}>;

export type Shot = EntryZone &
  Readonly<{
    id: string;
    takenAt: Instant;
    medName: string;
    doseMcg: number;
    /** Null when the site was not recorded. */
    siteId: SiteId | null;
    penId: string | null;
    note: string;
    createdAt: Instant;
  }>;

export type Severity = 1 | 2 | 3;
export type Mood = 1 | 2 | 3 | 4 | 5;

/** `type` is one of STANDARD_EFFECT_TYPES or the user's own text. */
export type SideEffect = Readonly<{ type: string; severity: Severity }>;

/** At most one per `localDate`. Empty `effects` means "Nothing today". */
export type CheckIn = Readonly<{
  id: string;
  localDate: LocalDate;
  effects: readonly SideEffect[];
  mood: Mood | null;
  note: string;
}>;

export type WeightEntry = EntryZone &
  Readonly<{
    id: string;
    measuredAt: Instant;
    /** Unrounded, so that a value typed in pounds reads back unchanged. */
    kg: number;
    source: 'manual' | 'health';
    healthUuid: string | null;
    note: string;
  }>;

/** Tombstone that keeps a sync from importing a deleted health sample again. */
type DeletedHealthSample = Readonly<{
  healthUuid: string;
  /** Identifies another app's copy of the same weighing. */
  measuredAt: Instant;
}>;

/** Cache of the health store's daily total. */
export type StepDay = Readonly<{ localDate: LocalDate; steps: number }>;

/** Doses used and status are derived from these fields and the shots that name the pen. */
export type Pen = Readonly<{
  id: string;
  label: string;
  medName: string;
  doseMcg: number;
  totalDoses: number;
  initialDosesUsed: number;
  finishedManually: boolean;
  openedOn: LocalDate;
  useBy: LocalDate | null;
}>;

/** Cache of the app store's last answer. */
export type Entitlement = Readonly<{
  pro: boolean;
  /** Null for a lifetime purchase and when nothing was ever bought. */
  expiresAt: Instant | null;
  inTrial: boolean;
  checkedAt: Instant;
}>;

export type RowByTable = {
  regimens: Regimen;
  pens: Pen;
  shots: Shot;
  checkIns: CheckIn;
  weights: WeightEntry;
  deletedHealthSamples: DeletedHealthSample;
  stepDays: StepDay;
};

export type TableName = keyof RowByTable;

/** Every list is sorted oldest first, as `table-order.ts` defines. */
export type Tables = {
  readonly [Name in TableName]: readonly RowByTable[Name][];
};

export type Logbook = Tables &
  Readonly<{ settings: Settings; entitlement: Entitlement }>;

export const EMPTY_LOGBOOK: Logbook = {
  settings: DEFAULT_SETTINGS,
  entitlement: { pro: false, expiresAt: null, inTrial: false, checkedAt: 0 },
  regimens: [],
  pens: [],
  shots: [],
  checkIns: [],
  weights: [],
  deletedHealthSamples: [],
  stepDays: [],
};

export function isSetUp(logbook: Logbook): boolean {
  return logbook.settings.disclaimerAcceptedAt !== null;
}
