import type { Clock } from '@/domain/ports/device';

import { createFakeBilling } from './fake-billing';
import { createFakeDeviceLock } from './fake-device-lock';
import { createFakeDocuments, type DocumentHost } from './fake-documents';
import { createFakeHealthStore } from './fake-health-store';
import { createFakePushGateway } from './fake-push-gateway';
import { createFakeSystemLinks } from './fake-system-links';
import { createFakeTelemetry } from './fake-telemetry';
import { createFakeWidgetGateway } from './fake-widget-gateway';
import type { StateFactory } from './state-factory';

export type StandIns = ReturnType<typeof createStandIns>;

/** The one set of stand-ins for what only a phone has. The dev entry and the tests share it. */
export function createStandIns(
  createState: StateFactory,
  documentHost: DocumentHost,
) {
  const clockState = createState('clock', { offsetMs: 0 });
  const clock: Clock = {
    now: () => Date.now() + clockState.getState().offsetMs,
  };
  const {
    files,
    printer,
    state: documentState,
  } = createFakeDocuments(documentHost);
  return {
    clock: { ...clock, state: clockState },
    display: createState('display', { fontScale: 1 }),
    databaseFaults: createState('databaseFaults', { isFailing: false }),
    push: createFakePushGateway(createState, clock),
    billing: createFakeBilling(createState, clock),
    telemetry: createFakeTelemetry(createState),
    health: createFakeHealthStore(createState),
    widget: createFakeWidgetGateway(createState),
    deviceLock: createFakeDeviceLock(createState),
    links: createFakeSystemLinks(createState),
    files: { ...files, state: documentState },
    printer,
  };
}
