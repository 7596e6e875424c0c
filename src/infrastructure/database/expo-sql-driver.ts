import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './sql-driver';

const DATABASE_NAME = 'sennight.db';

export const expoSqlDriver: SqlDriver = {
  openConnection: () => openDatabaseAsync(DATABASE_NAME),
  deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
};
