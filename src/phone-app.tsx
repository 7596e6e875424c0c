import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/domain/ports/services';
import { createPhoneServices } from '@/infrastructure/device/phone-services';
import { App } from '@/shell/app';

/** Starts the app on iOS or Android with the real adapters and the given vendors. */
export function registerPhoneApp(
  vendors: Pick<Services, 'billing' | 'telemetry'>,
): void {
  void preventAutoHideAsync();
  const services = { ...createPhoneServices(), ...vendors };
  registerRootComponent(() => <App services={services} />);
}
