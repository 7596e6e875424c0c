export type SqlValue = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string): Promise<Row | null>;
  closeAsync(): Promise<void>;
}

export interface SqlDriver {
  openConnection(): Promise<SqlConnection>;
  /** The connection must be closed. */
  deleteDatabase(): Promise<void>;
}

/** Starts the first connection now, so that it opens while JavaScript is still loading the app. */
export function openEagerly(driver: SqlDriver): SqlDriver {
  let firstConnection: Promise<SqlConnection> | null = driver.openConnection();
  // The first caller of openConnection receives the rejection.
  firstConnection.catch(() => undefined);
  return {
    ...driver,
    openConnection() {
      const connection = firstConnection ?? driver.openConnection();
      firstConnection = null;
      return connection;
    },
  };
}

export async function runTransaction(
  connection: SqlConnection,
  task: () => Promise<void>,
): Promise<void> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    await task();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has already rolled back, and
    // ROLLBACK fails. The original error is the one to report.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
