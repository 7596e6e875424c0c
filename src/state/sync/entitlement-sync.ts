import {
  BillingError,
  type Billing,
  type PlanId,
  type StoreEntitlement,
} from '@/domain/ports/billing';
import { isProActive } from '@/domain/pro/entitlement';

import { createCoalescedTask } from './coalesced-task';
import type { SyncContext } from './sync-context';

export const STORE_TIMEOUT_MS = 8000;

/** A restore can wait on the store's sign-in prompt. */
const RESTORE_TIMEOUT_MS = 60_000;

function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new BillingError('unavailable')),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

/** Every call to the app store, and the cache of its answer. */
export function startEntitlementSync({
  services: { billing, clock },
  store,
  writer,
  trackEvent,
}: SyncContext) {
  async function callStore<Result>(
    request: (store: Billing) => Promise<Result>,
  ): Promise<Result> {
    if (!billing) throw new BillingError('unavailable');
    return request(billing);
  }

  /** Resolves with whether `answer` grants Pro. */
  async function cacheAnswer(answer: StoreEntitlement): Promise<boolean> {
    const entitlement = { ...answer, checkedAt: clock.now() };
    await writer.dispatch(() => ({ entitlement }));
    return isProActive(entitlement, clock.now());
  }

  let purchaseCount = 0;

  const task = createCoalescedTask(async () => {
    const purchaseCountAtStart = purchaseCount;
    try {
      const answer = await rejectAfterTimeout(
        callStore((api) => api.getEntitlement()),
        STORE_TIMEOUT_MS,
      );
      // An answer requested before a purchase completed is out of date.
      if (purchaseCount === purchaseCountAtStart) await cacheAnswer(answer);
    } catch {
      // The cache stands: a failed call never takes Pro away.
      trackEvent({ name: 'operation_failed', operation: 'billing' });
    }
  });

  // With the app open, ask at the expiry whether the plan renewed.
  const stop = store.subscribe(({ now, logbook }, previous) => {
    const { expiresAt } = logbook.entitlement;
    if (expiresAt !== null && previous.now < expiresAt && expiresAt <= now)
      void task.requestRun();
  });

  return {
    ...task,
    stop,
    loadPlans: () =>
      rejectAfterTimeout(
        callStore((api) => api.getPlans()),
        STORE_TIMEOUT_MS,
      ),
    restorePurchase: async () =>
      cacheAnswer(
        await rejectAfterTimeout(
          callStore((api) => api.restore()),
          RESTORE_TIMEOUT_MS,
        ),
      ),

    /** Has no timeout, because the store's own payment sheet is waiting for the user. */
    async purchasePlan(planId: PlanId): Promise<boolean> {
      const answer = await callStore((api) => api.purchase(planId));
      purchaseCount++;
      trackEvent({ name: 'purchase_completed', planId });
      return cacheAnswer(answer);
    },
  };
}
