import type { Services } from '@/domain/ports/services';
import { appleHealthStore } from '@/infrastructure/health/apple-health-store';
import { IosDateTimePicker } from '@/infrastructure/picker/ios-date-time-picker';
import { createIosWidgetGateway } from '@/infrastructure/widget/ios-widget-gateway';

export function createIosServices(
  services: Pick<Services, 'clock' | 'locale'>,
) {
  return {
    health: appleHealthStore,
    widget: createIosWidgetGateway(services),
    DateTimePicker: IosDateTimePicker,
  };
}
