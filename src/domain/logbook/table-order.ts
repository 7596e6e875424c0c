import type { RowByTable, TableName } from './logbook';

type TableOrder<Row> = Readonly<{
  getKey: (row: Row) => string;
  getSortValue: (row: Row) => string | number;
}>;

const TABLE_ORDERS: {
  readonly [Name in TableName]: TableOrder<RowByTable[Name]>;
} = {
  regimens: { getKey: (row) => row.id, getSortValue: (row) => row.startedOn },
  pens: { getKey: (row) => row.id, getSortValue: (row) => row.openedOn },
  shots: { getKey: (row) => row.id, getSortValue: (row) => row.takenAt },
  checkIns: {
    getKey: (row) => row.localDate,
    getSortValue: (row) => row.localDate,
  },
  weights: { getKey: (row) => row.id, getSortValue: (row) => row.measuredAt },
  deletedHealthSamples: {
    getKey: (row) => row.healthUuid,
    getSortValue: (row) => row.measuredAt,
  },
  stepDays: {
    getKey: (row) => row.localDate,
    getSortValue: (row) => row.localDate,
  },
};

export const TABLE_NAMES = Object.keys(TABLE_ORDERS) as readonly TableName[];

/** The primary key, by which a change set replaces and removes `row`. */
export function getRowKey<Name extends TableName>(
  tableName: Name,
  row: RowByTable[Name],
): string {
  return TABLE_ORDERS[tableName].getKey(row);
}

function compareValues(
  first: string | number,
  second: string | number,
): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Oldest first; the primary key breaks ties. */
export function compareRows<Name extends TableName>(
  tableName: Name,
  first: RowByTable[Name],
  second: RowByTable[Name],
): number {
  const { getKey, getSortValue } = TABLE_ORDERS[tableName];
  return (
    compareValues(getSortValue(first), getSortValue(second)) ||
    compareValues(getKey(first), getKey(second))
  );
}

export function sortRows<Name extends TableName>(
  tableName: Name,
  rows: readonly RowByTable[Name][],
): RowByTable[Name][] {
  return [...rows].sort((first, second) =>
    compareRows(tableName, first, second),
  );
}
