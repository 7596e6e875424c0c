import { isProActive } from '@/domain/pro/entitlement';
import { DAY_MS } from '@/domain/time/local-date';
import { buildLogbook } from '@test/builders';
import { createTestDevice, startTestRuntime } from '@test/test-device';

import { startRuntime } from '../runtime';
import { STORE_TIMEOUT_MS } from '../sync/entitlement-sync';

test.each([
  ['trial', 'available', 14 * DAY_MS - 1, true],
  ['trial', 'available', 14 * DAY_MS, false],
  ['active', 'available', 30 * DAY_MS, false],
  ['active', 'unavailable', 33 * DAY_MS - 1, true],
  ['active', 'unavailable', 33 * DAY_MS, false],
  ['active', 'hanging', 31 * DAY_MS, true],
  ['lifetime', 'unavailable', 9999 * DAY_MS, true],
] as const)(
  '%s with the store %s after %i ms is Pro: %s',
  async (proState, behavior, elapsedMs, expected) => {
    const device = await createTestDevice({
      logbook: buildLogbook(),
      proState,
    });
    const { store } = await startTestRuntime(device);
    const checkedInstant = Date.now() + elapsedMs;
    device.billing.state.setState({ behavior });
    jest.setSystemTime(checkedInstant);
    device.setLifecycleState('active');
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(
      isProActive(store.getState().logbook.entitlement, checkedInstant),
    ).toBe(expected);
  },
);

test('a slow answer from before a purchase does not take Pro away', async () => {
  const device = await createTestDevice({ logbook: buildLogbook() });
  const { entitlementSync } = await startTestRuntime(device);
  jest.spyOn(device.billing, 'getEntitlement').mockImplementation(async () => {
    await entitlementSync.purchasePlan('lifetime');
    return { pro: false, inTrial: false, expiresAt: null };
  });
  await entitlementSync.requestRun();

  expect((await device.storage.load()).entitlement.pro).toBe(true);
});

test('a build without a store adapter reports the store as unavailable', async () => {
  const { entitlementSync } = startRuntime(
    { ...(await createTestDevice()), billing: null },
    buildLogbook(),
  );

  await expect(entitlementSync.loadPlans()).rejects.toMatchObject({
    code: 'unavailable',
  });
});
