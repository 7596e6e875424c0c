import type { Services } from '@/domain/ports/services';
import { healthConnectStore } from '@/infrastructure/health/health-connect-store';
import { AndroidDateTimePicker } from '@/infrastructure/picker/android-date-time-picker';
import { createAndroidWidgetGateway } from '@/infrastructure/widget/android-widget-gateway';

export function createAndroidServices(
  services: Pick<Services, 'clock' | 'locale'>,
) {
  return {
    health: healthConnectStore,
    widget: createAndroidWidgetGateway(services),
    DateTimePicker: AndroidDateTimePicker,
  };
}
