import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

import { expoSqlDriver } from '@/infrastructure/database/expo-sql-driver';
import type { SqlDriver } from '@/infrastructure/database/sql-driver';

import { getPrivacyModule } from './privacy-module';

/** On iOS, opens the database only once its directory is excluded from backups. Android's manifest does the same. */
export const privateSqlDriver: SqlDriver = {
  ...expoSqlDriver,
  async openConnection() {
    if (Platform.OS === 'ios')
      await getPrivacyModule().excludeFromBackup(defaultDatabaseDirectory);
    return expoSqlDriver.openConnection();
  },
};
