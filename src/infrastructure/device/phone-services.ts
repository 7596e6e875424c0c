/* eslint-disable @typescript-eslint/no-require-imports -- Each platform's widget and health libraries are linked on that platform only. */
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemLinks } from '@/domain/ports/device';
import { expoFileGateway } from '@/infrastructure/files/expo-file-gateway';
import { expoPrinter } from '@/infrastructure/files/expo-printer';
import { expoDeviceLock } from '@/infrastructure/privacy/expo-device-lock';
import { privateSqlDriver } from '@/infrastructure/privacy/private-sql-driver';
import { createExpoPushGateway } from '@/infrastructure/reminders/expo-push-gateway';

import type * as AndroidServices from './android-services';
import type * as IosServices from './ios-services';
import { createPortableServices } from './portable-services';
import { reloadOnZoneChange } from './reload-on-zone-change';

const links: SystemLinks = {
  openAppSettings: () => openSettings(),
  openUrl: async (url) => void (await openURL(url)),
};

export function createPhoneServices() {
  const portableServices = createPortableServices(privateSqlDriver);
  reloadOnZoneChange(portableServices.lifecycle);
  const platformServices =
    Platform.OS === 'ios'
      ? (require('./ios-services') as typeof IosServices).createIosServices(
          portableServices,
        )
      : (
          require('./android-services') as typeof AndroidServices
        ).createAndroidServices(portableServices);
  return {
    ...portableServices,
    ...platformServices,
    links,
    push: createExpoPushGateway(),
    files: expoFileGateway,
    printer: expoPrinter,
    deviceLock: expoDeviceLock,
  };
}
