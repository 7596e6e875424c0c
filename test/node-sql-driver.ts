import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import type { SqlDriver } from '@/infrastructure/database/sql-driver';

type NodeSqlDriver = SqlDriver & {
  readonly filePath: string;
  /** Runs before each statement. Throw from it to simulate a failing statement. */
  onStatement?: (sql: string) => void;
};

const directory = mkdtempSync(join(tmpdir(), 'sennight-test-'));
const openDatabases: Database.Database[] = [];
let databaseCount = 0;

afterAll(() => {
  openDatabases.forEach((database) => database.close());
  rmSync(directory, { recursive: true });
});

/** Real SQLite in a new temporary file, behind expo-sqlite's method names. */
export function createNodeSqlDriver(): NodeSqlDriver {
  const driver: NodeSqlDriver = {
    filePath: join(directory, `${databaseCount++}.db`),

    async openConnection() {
      const database = new Database(driver.filePath);
      openDatabases.push(database);
      function reportStatement(sql: string): string {
        driver.onStatement?.(sql);
        return sql;
      }
      return {
        execAsync: async (sql) => void database.exec(reportStatement(sql)),
        runAsync: async (sql, parameters) =>
          database.prepare(reportStatement(sql)).run(parameters),
        getFirstAsync: async <Row>(sql: string) =>
          (database.prepare(reportStatement(sql)).get() as Row | undefined) ??
          null,
        closeAsync: async () => void database.close(),
      };
    },

    deleteDatabase: async () => rmSync(driver.filePath),
  };
  return driver;
}

/** Makes every INSERT and DELETE fail until `driver.onStatement` is reset. */
export function failWrites(driver: NodeSqlDriver): void {
  driver.onStatement = (sql) => {
    if (/^(INSERT|DELETE|DROP)/.test(sql))
      throw new Error('SQLITE_FULL: simulated');
  };
}
