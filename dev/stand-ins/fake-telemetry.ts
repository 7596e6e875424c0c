import type { Telemetry, TelemetryEvent } from '@/domain/ports/telemetry';

import type { StateFactory } from './state-factory';

const MAX_EVENT_COUNT = 100;

export function createFakeTelemetry(createState: StateFactory) {
  const state = createState<{
    events: (TelemetryEvent & { anonymousId: string })[];
  }>('telemetry', { events: [] });
  const telemetry: Telemetry = {
    send: (anonymousId, event) =>
      state.setState(({ events }) => ({
        events: [...events, { ...event, anonymousId }].slice(-MAX_EVENT_COUNT),
      })),
  };
  return { ...telemetry, state };
}
