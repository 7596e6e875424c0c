import type { WidgetPayload } from '@/domain/widget/widget-payload';

export interface WidgetGateway {
  /** Replaces what the home-screen widget stores and shows. */
  update(payload: WidgetPayload): Promise<void>;
}
