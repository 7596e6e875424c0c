import type { UnlockResult } from '@/domain/ports/device-lock';
import { updateSettings } from '@/state/actions/settings-actions';

import type { SyncContext } from './sync-context';

/** Locks the app when it goes to the background, and covers it while it is inactive. */
export function startAppLock({
  services: { deviceLock, lifecycle },
  store,
  writer,
  trackEvent,
}: SyncContext) {
  let isPromptOpen = false;

  function applyContentProtection(): void {
    deviceLock
      .setContentProtected(store.getState().logbook.settings.appLock)
      .catch(() => trackEvent({ name: 'operation_failed', operation: 'lock' }));
  }

  async function showPrompt(): Promise<UnlockResult> {
    if (isPromptOpen) return 'refused';
    isPromptOpen = true;
    const result = await deviceLock
      .requestUnlock()
      .catch(() => 'refused' as const);
    isPromptOpen = false;
    return result;
  }

  /** A phone whose passcode was removed has nothing to verify, and must not lock its owner out. */
  async function requestUnlock(): Promise<void> {
    if ((await showPrompt()) !== 'refused') store.setState({ isLocked: false });
  }

  // Prompting only after a real trip to the background keeps a cancelled prompt from reopening itself.
  let shouldPromptOnReturn = false;
  const unsubscribeFromLifecycle = lifecycle.subscribe((state) => {
    const { appLock } = store.getState().logbook.settings;
    store.setState({ isCovered: appLock && state !== 'active' });
    // Android's passcode prompt itself sends the app to the background.
    if (appLock && state === 'background' && !isPromptOpen) {
      store.setState({ isLocked: true });
      shouldPromptOnReturn = true;
    } else if (state === 'active' && shouldPromptOnReturn) {
      shouldPromptOnReturn = false;
      void requestUnlock();
    }
  });

  const unsubscribeFromStore = store.subscribe((state, previous) => {
    if (state.logbook.settings.appLock !== previous.logbook.settings.appLock)
      applyContentProtection();
  });

  if (store.getState().isLocked) {
    applyContentProtection();
    void requestUnlock();
  }

  return {
    requestUnlock,

    /** Either change needs the phone's unlock. Enabling also needs the phone to have a passcode. */
    async setEnabled(appLock: boolean): Promise<UnlockResult> {
      const result = await showPrompt();
      if (result === 'unlocked' || (result === 'no-passcode' && !appLock))
        await writer.dispatch(updateSettings({ appLock }));
      return result;
    },

    stop(): void {
      unsubscribeFromLifecycle();
      unsubscribeFromStore();
    },
  };
}
