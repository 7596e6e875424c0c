import type { WidgetGateway } from '@/domain/ports/widget-gateway';
import type { WidgetPayload } from '@/domain/widget/widget-payload';

import type { StateFactory } from './state-factory';

export function createFakeWidgetGateway(createState: StateFactory) {
  const state = createState<{ payload: WidgetPayload }>('widget', {
    payload: { status: 'empty' },
  });
  const widget: WidgetGateway = {
    update: async (payload) => state.setState({ payload }),
  };
  return { ...widget, state };
}
