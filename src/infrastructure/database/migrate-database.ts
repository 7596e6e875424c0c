import { NewerDatabaseError } from '@/domain/ports/logbook-storage';

import { INITIAL_SCHEMA_SQL } from './migrations/001-initial-schema';
import { runTransaction, type SqlConnection } from './sql-driver';

/** Append only. The script at index n upgrades `user_version` n to n + 1. */
export const MIGRATION_SCRIPTS: readonly string[] = [INITIAL_SCHEMA_SQL];

/** Applies the pending `scripts` in one transaction, so a failure changes nothing. */
export async function migrateDatabase(
  connection: SqlConnection,
  scripts: readonly string[],
): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > scripts.length) {
    throw new NewerDatabaseError(
      `user_version ${version} exceeds the supported version ${scripts.length}`,
    );
  }
  if (version === scripts.length) return;

  await runTransaction(connection, async () => {
    for (const script of scripts.slice(version))
      await connection.execAsync(script);
    await connection.execAsync(`PRAGMA user_version = ${scripts.length}`);
  });
}
