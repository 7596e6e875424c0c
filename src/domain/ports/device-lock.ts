/** `no-passcode`: the phone has no screen lock, so there is nothing to verify against. */
export type UnlockResult = 'unlocked' | 'refused' | 'no-passcode';

export interface DeviceLock {
  /** Prompts for the phone's own unlock: biometrics or passcode. */
  requestUnlock(): Promise<UnlockResult>;
  /** Hides or shows the app's content in the system app switcher. */
  setContentProtected(isProtected: boolean): Promise<void>;
}
