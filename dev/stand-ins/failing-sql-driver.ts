import type { SqlDriver } from '@/infrastructure/database/sql-driver';

/** Passes everything to `driver`, except that row writes fail as on a full disk while `isFailing()`. */
export function createFailingSqlDriver(
  driver: SqlDriver,
  isFailing: () => boolean,
): SqlDriver {
  return {
    ...driver,
    async openConnection() {
      const connection = await driver.openConnection();
      return {
        execAsync: (sql) => connection.execAsync(sql),
        getFirstAsync: (sql) => connection.getFirstAsync(sql),
        closeAsync: () => connection.closeAsync(),
        async runAsync(sql, parameters) {
          if (isFailing()) throw new Error('SQLITE_FULL: simulated');
          return connection.runAsync(sql, parameters);
        },
      };
    },
  };
}
