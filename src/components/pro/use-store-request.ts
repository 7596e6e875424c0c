import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';

import { closeScreen } from '@/components/navigation/close-screen';
import { useSingleFlight } from '@/components/shared/use-single-flight';
import { BillingError, type PlanId } from '@/domain/ports/billing';
import { useRuntime } from '@/state/views/use-runtime';
import { showToast } from '@/ui/toast';

import { isProRoute } from './pro-features';

type StoreRequest = PlanId | 'restore';

/** Buys a plan or restores one, and leaves the paywall on success. */
export function useStoreRequest() {
  const { entitlementSync } = useRuntime();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const navigation = useNavigation();
  const [pendingRequest, setPendingRequest] = useState<StoreRequest | null>(
    null,
  );
  const [errorMessage, setErrorMessage] = useState<string>();

  function leavePaywall(): void {
    // The user may have closed the paywall while the store was answering.
    if (!navigation.isFocused()) return;
    if (isProRoute(next)) router.replace(next);
    else closeScreen();
  }

  const sendRequest = useSingleFlight(async (request: StoreRequest) => {
    setPendingRequest(request);
    setErrorMessage(undefined);
    try {
      const isPro = await (request === 'restore'
        ? entitlementSync.restorePurchase()
        : entitlementSync.purchasePlan(request));
      if (isPro) {
        showToast('Pro is active');
        leavePaywall();
      } else {
        setErrorMessage(
          request === 'restore'
            ? 'The store has no active purchase for this account.'
            : 'The store has not confirmed the purchase yet. Pro unlocks when it does.',
        );
      }
    } catch (error) {
      const isCancelled =
        error instanceof BillingError && error.code === 'cancelled';
      if (!isCancelled)
        setErrorMessage('The store did not answer. Try again in a moment.');
    }
    setPendingRequest(null);
  });

  return { sendRequest, pendingRequest, errorMessage, leavePaywall };
}
