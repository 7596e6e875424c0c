import {
  BillingError,
  type Billing,
  type PlanId,
  type StoreEntitlement,
} from '@/domain/ports/billing';
import type { Clock } from '@/domain/ports/device';
import { DAY_MS } from '@/domain/time/local-date';

import type { StateFactory } from './state-factory';

export const PRO_STATES = [
  'none',
  'trial',
  'active',
  'lifetime',
  'expired',
] as const;
export type ProState = (typeof PRO_STATES)[number];

export const STORE_BEHAVIORS = [
  'available',
  'unavailable',
  'hanging',
  'cancelling',
] as const;

const TRIAL_DAYS = 14;

type BillingState = {
  entitlement: StoreEntitlement;
  behavior: (typeof STORE_BEHAVIORS)[number];
};

function buildEntitlement(proState: ProState, now: number): StoreEntitlement {
  return {
    none: { pro: false, inTrial: false, expiresAt: null },
    trial: { pro: true, inTrial: true, expiresAt: now + TRIAL_DAYS * DAY_MS },
    active: { pro: true, inTrial: false, expiresAt: now + 30 * DAY_MS },
    lifetime: { pro: true, inTrial: false, expiresAt: null },
    expired: { pro: false, inTrial: false, expiresAt: now - 4 * DAY_MS },
  }[proState];
}

export function createFakeBilling(createState: StateFactory, clock: Clock) {
  const state = createState<BillingState>('billing', {
    entitlement: buildEntitlement('none', 0),
    behavior: 'available',
  });

  function setProState(proState: ProState): void {
    state.setState({ entitlement: buildEntitlement(proState, clock.now()) });
  }

  function isTrialEligible(): boolean {
    return state.getState().entitlement.expiresAt === null;
  }

  async function contactStore(): Promise<void> {
    const { behavior } = state.getState();
    if (behavior === 'unavailable') throw new BillingError('unavailable');
    if (behavior === 'hanging') await new Promise(() => undefined);
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    await contactStore();
    return state.getState().entitlement;
  }

  const billing: Billing = {
    getEntitlement,
    restore: getEntitlement,
    async getPlans() {
      await contactStore();
      return [
        { id: 'monthly', localizedPrice: '$4.99', trialDays: null },
        {
          id: 'yearly',
          localizedPrice: '$29.99',
          trialDays: isTrialEligible() ? TRIAL_DAYS : null,
        },
        { id: 'lifetime', localizedPrice: '$69.99', trialDays: null },
      ];
    },
    async purchase(planId) {
      await contactStore();
      if (state.getState().behavior === 'cancelling')
        throw new BillingError('cancelled');
      const outcomes: Record<PlanId, ProState> = {
        monthly: 'active',
        yearly: isTrialEligible() ? 'trial' : 'active',
        lifetime: 'lifetime',
      };
      setProState(outcomes[planId]);
      return state.getState().entitlement;
    },
  };

  return { ...billing, state, setProState };
}
