import type { Entitlement } from '@/domain/logbook/logbook';

export type PlanId = 'monthly' | 'yearly' | 'lifetime';

export type Plan = Readonly<{
  id: PlanId;
  /** The billed amount, formatted by the store in the user's currency. */
  localizedPrice: string;
  /** Null when the plan has no trial or this user is not eligible for it. */
  trialDays: number | null;
}>;

export type StoreEntitlement = Omit<Entitlement, 'checkedAt'>;

export class BillingError extends Error {
  constructor(readonly code: 'unavailable' | 'cancelled') {
    super(`Billing call failed with code "${code}"`);
  }
}

/** The app store's billing. Every method rejects with BillingError, and may never settle. */
export interface Billing {
  getPlans(): Promise<readonly Plan[]>;
  purchase(planId: PlanId): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
