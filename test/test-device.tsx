import { randomBytes, randomUUID } from 'node:crypto';

import { View } from 'react-native';

import type { Logbook } from '@/domain/logbook/logbook';
import type { LifecycleState, Locale, Random } from '@/domain/ports/device';
import { createSqliteStorage } from '@/infrastructure/database/sqlite-storage';
import { startRuntime } from '@/state/runtime';
import type { DateTimePickerProps } from '@/ui/date-time-picker';
import type { ProState } from '@dev/stand-ins/fake-billing';
import { createStandIns } from '@dev/stand-ins/stand-ins';
import { createMemoryState } from '@dev/stand-ins/state-factory';

import { createNodeSqlDriver } from './node-sql-driver';

/** A Thursday. */
const DEFAULT_NOW = '2027-01-07T12:00';

export const TEST_LOCALE: Locale = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  uses24HourClock: true,
};

export const nodeRandom: Random = {
  createId: () => randomUUID(),
  createBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
};

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

export type DeviceOptions = Readonly<{
  /** Local time in the test's zone. */
  now?: string;
  /** Stored before launch, with notifications granted. Omit it for a fresh install. */
  logbook?: Logbook;
  proState?: ProState;
}>;

/** Tests confirm a value by firing the `confirm` event on this view. */
function TestDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

/** A phone on fake timers: real SQLite in a temporary file, and the dev entry's stand-ins. */
export async function createTestDevice({
  now = DEFAULT_NOW,
  logbook,
  proState = 'none',
}: DeviceOptions = {}) {
  jest.useFakeTimers({ now: Date.parse(now) });
  const driver = createNodeSqlDriver();
  const lifecycleListeners = new Set<(state: LifecycleState) => void>();
  const chooseFile = jest.fn();

  const services = {
    ...createStandIns(createMemoryState, {
      chooseFile,
      saveFile: jest.fn(),
      printHtml: jest.fn(),
    }),
    appVersion: '1.2.3',
    locale: TEST_LOCALE,
    random: nodeRandom,
    storage: createSqliteStorage(driver),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    DateTimePicker: TestDateTimePicker,
    lifecycle: {
      subscribe(listener: (state: LifecycleState) => void) {
        lifecycleListeners.add(listener);
        return () => void lifecycleListeners.delete(listener);
      },
    },
  };

  services.billing.setProState(proState);
  if (logbook) {
    services.push.state.setState({ permission: 'granted' });
    await services.storage.replace({
      ...logbook,
      entitlement: {
        ...services.billing.state.getState().entitlement,
        checkedAt: Date.now(),
      },
    });
  }

  return {
    ...services,
    driver,
    setLifecycleState: (state: LifecycleState) =>
      lifecycleListeners.forEach((listener) => listener(state)),
    setPickedFile(contents: string | Uint8Array): void {
      chooseFile.mockResolvedValue({
        name: 'picked-file',
        bytes:
          typeof contents === 'string'
            ? new TextEncoder().encode(contents)
            : contents,
      });
    },
    listReminderTimes: () =>
      services.push.listPending().map(({ at }) => new Date(at)),
  };
}

/** Starts the app without its screens. */
export async function startTestRuntime(device: TestDevice) {
  const runtime = startRuntime(device, await device.storage.loadRecent());
  await runtime.finishLaunch();
  await runtime.waitUntilIdle();
  return runtime;
}
