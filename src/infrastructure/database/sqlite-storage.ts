import { TABLE_NAMES } from '@/domain/logbook/table-order';
import type { LogbookStorage } from '@/domain/ports/logbook-storage';

import { migrateDatabase, MIGRATION_SCRIPTS } from './migrate-database';
import { readLogbook } from './read-logbook';
import {
  runTransaction,
  type SqlConnection,
  type SqlDriver,
} from './sql-driver';
import { SQL_TABLE_NAMES } from './table-definitions';
import { writeChanges } from './write-changes';

/**
 * The default rollback journal is kept on purpose: it is deleted at each commit,
 * whereas a write-ahead log would keep deleted rows readable. A 16 MB cache
 * holds a whole restore, which otherwise syncs the journal at every spill.
 */
const CONNECTION_PRAGMAS =
  'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cache_size = -16000;';

async function openDatabase(driver: SqlDriver): Promise<SqlConnection> {
  const connection = await driver.openConnection();
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await migrateDatabase(connection, MIGRATION_SCRIPTS);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

export function createSqliteStorage(driver: SqlDriver): LogbookStorage {
  let cachedConnection: SqlConnection | undefined;

  async function getConnection(): Promise<SqlConnection> {
    cachedConnection ??= await openDatabase(driver);
    return cachedConnection;
  }

  async function runInTransaction(
    task: (connection: SqlConnection) => Promise<void>,
  ): Promise<void> {
    const connection = await getConnection();
    await runTransaction(connection, () => task(connection));
  }

  return {
    load: async () => readLogbook(await getConnection(), 'all'),

    loadRecent: async () => readLogbook(await getConnection(), 'recent'),

    write: (changes) =>
      runInTransaction((connection) => writeChanges(connection, changes)),

    replace: (logbook) =>
      runInTransaction(async (connection) => {
        await connection.execAsync(
          SQL_TABLE_NAMES.map((name) => `DELETE FROM ${name};`).join(''),
        );
        await writeChanges(connection, {
          ...Object.fromEntries(
            TABLE_NAMES.map((name) => [name, { put: logbook[name] }]),
          ),
          settings: logbook.settings,
          entitlement: logbook.entitlement,
        });
      }),

    // secure_delete zeroes every page that DROP TABLE frees.
    erase: () =>
      runInTransaction(async (connection) => {
        await connection.execAsync(
          SQL_TABLE_NAMES.map((name) => `DROP TABLE ${name};`).join(''),
        );
        await connection.execAsync(MIGRATION_SCRIPTS.join(''));
      }),

    async discardUnreadable() {
      await cachedConnection?.closeAsync();
      cachedConnection = undefined;
      await driver.deleteDatabase();
    },
  };
}
