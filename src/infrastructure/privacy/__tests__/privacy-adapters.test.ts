import * as LocalAuthentication from 'expo-local-authentication';
import { openDatabaseAsync } from 'expo-sqlite';

import { expoDeviceLock } from '../expo-device-lock';
import { getPrivacyModule } from '../privacy-module';
import { privateSqlDriver } from '../private-sql-driver';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.mock('../privacy-module');

const library = jest.mocked(LocalAuthentication);

test.each([
  [0, { success: false, error: 'passcode_not_set' }, 'no-passcode'],
  [1, { success: false, error: 'not_enrolled' }, 'refused'],
  [3, { success: false, error: 'lockout' }, 'refused'],
  [1, { success: true }, 'unlocked'],
] as const)(
  'security level %i with %j is %s',
  async (level, result, expected) => {
    library.getEnrolledLevelAsync.mockResolvedValue(level);
    library.authenticateAsync.mockResolvedValue(result);

    expect(await expoDeviceLock.requestUnlock()).toBe(expected);
  },
);

test('on iOS the database does not open unless its directory is excluded from backups', async () => {
  const excludeFromBackup = jest.fn().mockRejectedValue(new Error('simulated'));
  jest
    .mocked(getPrivacyModule)
    .mockReturnValue({ excludeFromBackup, setWindowSecure: jest.fn() });

  await expect(privateSqlDriver.openConnection()).rejects.toThrow('simulated');
  expect(excludeFromBackup).toHaveBeenCalledWith('/Documents/SQLite');
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});
