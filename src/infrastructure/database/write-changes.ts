import { listChangedTables } from '@/domain/logbook/change-set';
import type { StoredChanges } from '@/domain/ports/logbook-storage';

import type { SqlConnection, SqlValue } from './sql-driver';
import {
  TABLE_DEFINITIONS,
  type ColumnType,
  type SqlTableName,
} from './table-definitions';

/** Keeps a statement well under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

const SINGLETON_ID = 'singleton';

function toSqlValue(value: unknown, type: ColumnType): SqlValue {
  if (type === 'boolean') return Number(value);
  return type === 'json' ? JSON.stringify(value) : (value as SqlValue);
}

async function upsertRows(
  connection: SqlConnection,
  name: SqlTableName,
  rows: readonly Readonly<Record<string, unknown>>[],
): Promise<void> {
  const { primaryKey, columns } = TABLE_DEFINITIONS[name];
  const columnTypes = Object.entries<ColumnType>({
    [primaryKey]: 'text',
    ...columns,
  });
  const columnNames = columnTypes.map(([column]) => column);
  const placeholders = `(${columnNames.map(() => '?').join(', ')})`;
  const assignments = columnNames.map(
    (column) => `${column} = excluded.${column}`,
  );

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT INTO ${name} (${columnNames.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (${primaryKey}) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) =>
        columnTypes.map(([column, type]) => toSqlValue(row[column], type)),
      ),
    );
  }
}

async function deleteRows(
  connection: SqlConnection,
  name: SqlTableName,
  keys: readonly string[],
): Promise<void> {
  if (keys.length === 0) return;
  await connection.runAsync(
    `DELETE FROM ${name} WHERE ${TABLE_DEFINITIONS[name].primaryKey} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
}

/** The caller owns the transaction. */
export async function writeChanges(
  connection: SqlConnection,
  changes: StoredChanges,
): Promise<void> {
  for (const name of listChangedTables(changes)) {
    await deleteRows(connection, name, changes[name]?.remove ?? []);
    await upsertRows(connection, name, changes[name]?.put ?? []);
  }
  for (const name of ['settings', 'entitlement'] as const) {
    if (changes[name])
      await upsertRows(connection, name, [
        { id: SINGLETON_ID, ...changes[name] },
      ]);
  }
}
