import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Haptics, Lifecycle, Locale, Random } from '@/domain/ports/device';
import {
  openEagerly,
  type SqlDriver,
} from '@/infrastructure/database/sql-driver';
import { createSqliteStorage } from '@/infrastructure/database/sqlite-storage';

function readLocale(): Locale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return { languageTag, regionCode, uses24HourClock: uses24hourClock };
}

const random: Random = {
  createId: () => randomUUID(),
  // Not getRandomBytes, which falls back to Math.random under a remote debugger.
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};

const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background')
        listener(state);
    });
    return () => subscription.remove();
  },
};

/** Haptics are optional feedback, so a device without a motor is not an error. */
const haptics: Haptics = {
  playSelection: () => void selectionAsync().catch(() => undefined),
  playSuccess: () =>
    void notificationAsync(NotificationFeedbackType.Success).catch(
      () => undefined,
    ),
};

/** The services whose libraries run on every platform. */
export function createPortableServices(sqlDriver: SqlDriver) {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    locale: readLocale(),
    clock: { now: () => Date.now() },
    storage: createSqliteStorage(openEagerly(sqlDriver)),
    random,
    lifecycle,
    haptics,
  };
}
