import type { Entitlement, RowByTable } from '@/domain/logbook/logbook';
import type { Settings } from '@/domain/logbook/settings';

/** `boolean` is stored as INTEGER and `json` as TEXT. */
export type ColumnType = 'text' | 'integer' | 'real' | 'boolean' | 'json';

type RowBySqlTable = RowByTable & {
  settings: Settings;
  entitlement: Entitlement;
};

export type SqlTableName = keyof RowBySqlTable;

type TableDefinition<Row> = Readonly<{
  primaryKey: string;
  orderBy: string;
  columns: Readonly<Record<keyof Row, ColumnType>>;
}>;

/** Column names equal the domain's field names. `orderBy` matches `table-order.ts`. */
export const TABLE_DEFINITIONS: {
  readonly [Name in SqlTableName]: TableDefinition<RowBySqlTable[Name]>;
} = {
  settings: {
    primaryKey: 'id',
    orderBy: 'id',
    columns: {
      medName: 'text',
      shotWeekday: 'integer',
      shotTime: 'text',
      dueAfter: 'text',
      movedTo: 'text',
      movedAfterShotId: 'text',
      paused: 'boolean',
      weightUnit: 'text',
      disclaimerAcceptedAt: 'integer',
      enabledSiteIds: 'json',
      reportName: 'text',
      reportBirthDate: 'text',
      reportQuestions: 'text',
      lastReportOn: 'text',
      notifId: 'text',
      healthSync: 'boolean',
      appLock: 'boolean',
      telemetryId: 'text',
      lastExportAt: 'integer',
      exportNoticeSnoozedUntil: 'text',
    },
  },
  entitlement: {
    primaryKey: 'id',
    orderBy: 'id',
    columns: {
      pro: 'boolean',
      expiresAt: 'integer',
      inTrial: 'boolean',
      checkedAt: 'integer',
    },
  },
  regimens: {
    primaryKey: 'id',
    orderBy: 'startedOn',
    columns: {
      id: 'text',
      medName: 'text',
      doseMcg: 'integer',
      startedOn: 'text',
      endedOn: 'text',
    },
  },
  shots: {
    primaryKey: 'id',
    orderBy: 'takenAt, id',
    columns: {
      id: 'text',
      takenAt: 'integer',
      utcOffsetMinutes: 'integer',
      localDate: 'text',
      medName: 'text',
      doseMcg: 'integer',
      siteId: 'text',
      penId: 'text',
      note: 'text',
      createdAt: 'integer',
    },
  },
  pens: {
    primaryKey: 'id',
    orderBy: 'openedOn, id',
    columns: {
      id: 'text',
      label: 'text',
      medName: 'text',
      doseMcg: 'integer',
      totalDoses: 'integer',
      initialDosesUsed: 'integer',
      finishedManually: 'boolean',
      openedOn: 'text',
      useBy: 'text',
    },
  },
  checkIns: {
    primaryKey: 'localDate',
    orderBy: 'localDate',
    columns: {
      id: 'text',
      localDate: 'text',
      effects: 'json',
      mood: 'integer',
      note: 'text',
    },
  },
  weights: {
    primaryKey: 'id',
    orderBy: 'measuredAt, id',
    columns: {
      id: 'text',
      measuredAt: 'integer',
      utcOffsetMinutes: 'integer',
      localDate: 'text',
      kg: 'real',
      source: 'text',
      healthUuid: 'text',
      note: 'text',
    },
  },
  deletedHealthSamples: {
    primaryKey: 'healthUuid',
    orderBy: 'measuredAt, healthUuid',
    columns: { healthUuid: 'text', measuredAt: 'integer' },
  },
  stepDays: {
    primaryKey: 'localDate',
    orderBy: 'localDate',
    columns: { localDate: 'text', steps: 'integer' },
  },
};

export const SQL_TABLE_NAMES = Object.keys(
  TABLE_DEFINITIONS,
) as readonly SqlTableName[];
