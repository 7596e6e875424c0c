import {
  EMPTY_LOGBOOK,
  type CheckIn,
  type Logbook,
  type Pen,
  type Regimen,
  type Shot,
  type WeightEntry,
} from '@/domain/logbook/logbook';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/logbook/settings';
import { getEntryZone } from '@/domain/time/entry-time';

let idCount = 0;

export function createTestId(): string {
  return `00000000-0000-4000-8000-${String(idCount++).padStart(12, '0')}`;
}

/** `isoTime` without an offset is local time in the test's zone. */
export function buildShot(
  isoTime: string,
  overrides: Partial<Shot> = {},
): Shot {
  const takenAt = Date.parse(isoTime);
  return {
    id: createTestId(),
    takenAt,
    ...getEntryZone(takenAt),
    medName: 'semaglutide',
    doseMcg: 500,
    siteId: 'thigh_left',
    penId: null,
    note: '',
    createdAt: takenAt,
    ...overrides,
  };
}

export function buildWeight(
  isoTime: string,
  kg: number,
  overrides: Partial<WeightEntry> = {},
): WeightEntry {
  const measuredAt = Date.parse(isoTime);
  return {
    id: createTestId(),
    measuredAt,
    ...getEntryZone(measuredAt),
    kg,
    source: 'manual',
    healthUuid: null,
    note: '',
    ...overrides,
  };
}

export function buildCheckIn(
  localDate: string,
  overrides: Partial<CheckIn> = {},
): CheckIn {
  return {
    id: createTestId(),
    localDate,
    effects: [],
    mood: null,
    note: '',
    ...overrides,
  };
}

export function buildRegimen(
  startedOn: string,
  overrides: Partial<Regimen> = {},
): Regimen {
  return {
    id: createTestId(),
    medName: 'semaglutide',
    doseMcg: 500,
    startedOn,
    endedOn: null,
    ...overrides,
  };
}

export function buildPen(overrides: Partial<Pen> = {}): Pen {
  return {
    id: createTestId(),
    label: 'Blue pen',
    medName: 'semaglutide',
    doseMcg: 500,
    totalDoses: 4,
    initialDosesUsed: 0,
    finishedManually: false,
    openedOn: '2026-12-01',
    useBy: null,
    ...overrides,
  };
}

export type LogbookOverrides = Partial<
  Omit<Logbook, 'settings'> & { settings: Partial<Settings> }
>;

/** Set up on 2026-01-05 with semaglutide 0.5 mg on Mondays at 09:00. Pass lists oldest first. */
export function buildLogbook({
  settings,
  ...tables
}: LogbookOverrides = {}): Logbook {
  return {
    ...EMPTY_LOGBOOK,
    regimens: [buildRegimen('2026-01-05')],
    ...tables,
    settings: {
      ...DEFAULT_SETTINGS,
      medName: 'semaglutide',
      disclaimerAcceptedAt: Date.parse('2026-01-05T12:00:00Z'),
      ...settings,
    },
  };
}
