import { registerPhoneApp } from '@/phone-app';

import { createFakeBilling } from './stand-ins/fake-billing';
import { createFakeTelemetry } from './stand-ins/fake-telemetry';
import { createMemoryState } from './stand-ins/state-factory';

registerPhoneApp({
  billing: createFakeBilling(createMemoryState, { now: () => Date.now() }),
  telemetry: createFakeTelemetry(createMemoryState),
});
