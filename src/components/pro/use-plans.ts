import { useEffect, useState } from 'react';

import type { Plan } from '@/domain/ports/billing';
import { useRuntime } from '@/state/views/use-runtime';

/** `plans` is null while loading, and empty when the store is slow or unreachable. */
export function usePlans() {
  const { entitlementSync } = useRuntime();
  const [plans, setPlans] = useState<readonly Plan[] | null>(null);
  const isLoading = plans === null;

  useEffect(() => {
    if (isLoading)
      entitlementSync.loadPlans().then(setPlans, () => setPlans([]));
  }, [entitlementSync, isLoading]);

  return { plans, reloadPlans: () => setPlans(null) };
}
