import type { DeviceLock, UnlockResult } from '@/domain/ports/device-lock';

import type { StateFactory } from './state-factory';

export function createFakeDeviceLock(createState: StateFactory) {
  const state = createState<{
    result: UnlockResult;
    isContentProtected: boolean;
  }>('deviceLock', {
    result: 'unlocked',
    isContentProtected: false,
  });
  const deviceLock: DeviceLock = {
    requestUnlock: async () => state.getState().result,
    setContentProtected: async (isContentProtected) =>
      state.setState({ isContentProtected }),
  };
  return { ...deviceLock, state };
}
