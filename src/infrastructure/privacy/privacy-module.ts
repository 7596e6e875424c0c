import { requireNativeModule } from 'expo';

/** The app's own native module, in modules/sennight-privacy. */
type PrivacyModule = {
  /** iOS only. Creates the directory at `path` and excludes it from device backups. */
  excludeFromBackup(path: string): Promise<void>;
  /** Android only. Blanks the app in Recents and blocks screenshots. */
  setWindowSecure(isSecure: boolean): Promise<void>;
};

export function getPrivacyModule(): PrivacyModule {
  return requireNativeModule<PrivacyModule>('SennightPrivacy');
}
