import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { DeviceLock } from '@/domain/ports/device-lock';

import { getPrivacyModule } from './privacy-module';

export const expoDeviceLock: DeviceLock = {
  async requestUnlock() {
    // The level decides, not the error code: `not_enrolled` can also mean a
    // phone that has a passcode but no biometrics.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE)
      return 'no-passcode';
    const { success } = await authenticateAsync({
      promptMessage: 'Unlock Sennight',
    });
    return success ? 'unlocked' : 'refused';
  },

  // iOS reports `inactive` before it takes its snapshot, and the lock gate covers the app then.
  async setContentProtected(isProtected) {
    if (Platform.OS === 'android')
      await getPrivacyModule().setWindowSecure(isProtected);
  },
};
