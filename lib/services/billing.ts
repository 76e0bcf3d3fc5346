import type { Entitlement, PlanId } from '../domain/settings';
import type { Unsubscribe } from './clock';

export interface Plan {
  id: PlanId;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

export interface EntitlementCheck {
  /** The store does not know the trial date, so "trial" and "expired" both mean nothing owned. */
  entitlement: Entitlement;
  checkedAt: number;
}

/** Each asynchronous method rejects when the store cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  /** Asks the store to resynchronize the account's purchases, which may prompt for a sign-in. */
  restore(): Promise<'completed' | 'cancelled'>;
  getEntitlement(): Promise<EntitlementCheck>;
  /** Reports changes made outside a `purchase` call, such as an approval or a refund. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}
