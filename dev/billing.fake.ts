import type { Entitlement, PlanId } from '../lib/domain/settings';
import type { Billing, EntitlementCheck, Plan, PurchaseOutcome } from '../lib/services/billing';
import type { Clock } from '../lib/services/clock';

export type BillingFailure = 'unreachable' | 'refuse' | 'cancel' | 'pending';

const PLANS: Plan[] = [
  { id: 'annual', displayPrice: '€14.99' },
  { id: 'monthly', displayPrice: '€1.99' },
  { id: 'lifetime', displayPrice: '€39.99' },
];

const PURCHASE_OUTCOMES = { refuse: 'refused', cancel: 'cancelled', pending: 'pending' } as const;

/** A store that keeps its entitlement in memory. */
export class FakeBilling implements Billing {
  delayMs = 0;
  /** Makes every call fail, unlike `failNext`. */
  isOffline = false;
  private entitlement: Entitlement = 'trial';
  private nextFailure: BillingFailure | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly clock: Clock) {}

  /** Changes what the account owns, as an approval, a lapse or a refund does. */
  setEntitlement(entitlement: Entitlement): void {
    this.entitlement = entitlement;
    this.listeners.forEach((listener) => listener());
  }

  /** "unreachable" fails the next call of any kind. The others wait for the next purchase. */
  failNext(failure: BillingFailure): void {
    this.nextFailure = failure;
  }

  async getPlans(): Promise<Plan[]> {
    await this.connect();
    return PLANS;
  }

  async purchase(planId: PlanId): Promise<PurchaseOutcome> {
    await this.connect();
    const failure = this.nextFailure;
    this.nextFailure = null;
    if (failure && failure !== 'unreachable') return PURCHASE_OUTCOMES[failure];
    this.entitlement = planId;
    return 'purchased';
  }

  async restore(): Promise<'completed'> {
    await this.connect();
    return 'completed';
  }

  async getEntitlement(): Promise<EntitlementCheck> {
    await this.connect();
    return { entitlement: this.entitlement, checkedAt: this.clock.getNow() };
  }

  subscribeToChanges(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async connect(): Promise<void> {
    const isUnreachable = this.isOffline || this.nextFailure === 'unreachable';
    if (this.nextFailure === 'unreachable') this.nextFailure = null;
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (isUnreachable) throw new Error('The fake store is unreachable.');
  }
}
