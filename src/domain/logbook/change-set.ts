import { findLowerBound } from '@/domain/shared/sorted-list';

import type {
  Entitlement,
  Logbook,
  RowByTable,
  TableName,
  Tables,
} from './logbook';
import type { Settings } from './settings';
import { compareRows, getRowKey, sortRows, TABLE_NAMES } from './table-order';

/** `remove` lists primary keys and applies first; `put` then inserts or replaces by key. */
type TableChange<Row> = Readonly<{
  put?: readonly Row[];
  remove?: readonly string[];
}>;

type TableChanges = {
  readonly [Name in TableName]?: TableChange<RowByTable[Name]>;
};

export type ChangeSet = TableChanges &
  Readonly<{ settings?: Partial<Settings>; entitlement?: Entitlement }>;

export function listChangedTables(changes: TableChanges): TableName[] {
  return TABLE_NAMES.filter(
    (name) => changes[name]?.put?.length || changes[name]?.remove?.length,
  );
}

export function isEmptyChangeSet(changes: ChangeSet): boolean {
  return (
    !changes.settings &&
    !changes.entitlement &&
    listChangedTables(changes).length === 0
  );
}

function getTableChange<Name extends TableName>(
  name: Name,
  changes: TableChanges,
) {
  const { put = [], remove = [] }: TableChange<RowByTable[Name]> =
    changes[name] ?? {};
  const putKeys = put.map((row) => getRowKey(name, row));
  return { put, putKeys, affectedKeys: new Set([...remove, ...putKeys]) };
}

function applyTableChange<Name extends TableName>(
  name: Name,
  tables: Tables,
  changes: TableChanges,
) {
  const { put, affectedKeys } = getTableChange(name, changes);
  const rows: readonly RowByTable[Name][] = tables[name];
  const keptRows = rows.filter(
    (row) => !affectedKeys.has(getRowKey(name, row)),
  );

  const mergedRows: RowByTable[Name][] = [];
  let keptIndex = 0;
  for (const row of sortRows(name, put)) {
    const insertIndex = findLowerBound(
      keptRows,
      (kept) => compareRows(name, kept, row) > 0,
    );
    for (const kept of keptRows.slice(keptIndex, insertIndex))
      mergedRows.push(kept);
    mergedRows.push(row);
    keptIndex = insertIndex;
  }
  return mergedRows.concat(keptRows.slice(keptIndex));
}

/** Unchanged tables keep their identity, so their selectors do not re-render. */
export function applyChangeSet(logbook: Logbook, changes: ChangeSet): Logbook {
  const changedTables = listChangedTables(changes).map((name) => [
    name,
    applyTableChange(name, logbook, changes),
  ]);
  return {
    ...logbook,
    ...Object.fromEntries(changedTables),
    settings: changes.settings
      ? { ...logbook.settings, ...changes.settings }
      : logbook.settings,
    entitlement: changes.entitlement ?? logbook.entitlement,
  };
}

function invertTableChange<Name extends TableName>(
  name: Name,
  tables: Tables,
  changes: TableChanges,
): TableChange<RowByTable[Name]> {
  const { putKeys, affectedKeys } = getTableChange(name, changes);
  const rows: readonly RowByTable[Name][] = tables[name];
  return {
    remove: putKeys,
    put: rows.filter((row) => affectedKeys.has(getRowKey(name, row))),
  };
}

/** The change set that restores what `changes` overwrites in `logbook`, and nothing else. */
export function invertChangeSet(
  logbook: Logbook,
  changes: ChangeSet,
): ChangeSet {
  const { settings, entitlement } = changes;
  const tableChanges = listChangedTables(changes).map((name) => [
    name,
    invertTableChange(name, logbook, changes),
  ]);
  return {
    ...Object.fromEntries(tableChanges),
    settings:
      settings &&
      Object.fromEntries(
        Object.entries(logbook.settings).filter(([field]) => field in settings),
      ),
    entitlement: entitlement && logbook.entitlement,
  };
}
