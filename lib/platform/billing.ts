import { PLAN_IDS, type PlanId } from '../domain/settings';
import type { Billing, PurchaseOutcome } from '../services/billing';
import type { Clock } from '../services/clock';
import type { OwnedProduct, StoreModule } from './store-module';

/** The same ids are configured in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  annual: 'app.hourwick.annual',
  monthly: 'app.hourwick.monthly',
  lifetime: 'app.hourwick.lifetime',
};

const PLAN_PRECEDENCE: PlanId[] = ['lifetime', 'annual', 'monthly'];

function isPaidFor(products: readonly OwnedProduct[], planId: PlanId): boolean {
  return products.some(
    ({ productId, isPending }) => productId === PRODUCT_IDS[planId] && !isPending,
  );
}

export function createStoreBilling(store: StoreModule, clock: Clock): Billing {
  /** Google Play refunds a purchase that is not acknowledged within three days, so every check does it. */
  async function listAndAcknowledge(): Promise<OwnedProduct[]> {
    const products = await store.listOwnedProducts();
    for (const { isPending, unacknowledgedToken } of products) {
      if (isPending || !unacknowledgedToken) continue;
      await store
        .acknowledge?.(unacknowledgedToken)
        .catch((error: unknown) => console.warn('Acknowledging a purchase failed.', error));
    }
    return products;
  }

  async function purchase(planId: PlanId): Promise<PurchaseOutcome> {
    const status = await store.purchase(PRODUCT_IDS[planId]);
    switch (status) {
      case 'purchased':
        // The payment is confirmed. If acknowledging fails here, the next check repeats it.
        await listAndAcknowledge().catch(() => undefined);
        return 'purchased';
      case 'alreadyOwned':
        return isPaidFor(await listAndAcknowledge(), planId) ? 'purchased' : 'pending';
      case 'pending':
      case 'cancelled':
        return status;
      case 'failed':
        return 'refused';
      case 'unverified':
      case 'networkError':
        throw new Error(`The purchase of planId "${planId}" ended with status "${status}".`);
    }
  }

  return {
    purchase,
    async getPlans() {
      const products = await store.listProducts(Object.values(PRODUCT_IDS));
      return PLAN_IDS.flatMap((id) => {
        const product = products.find(({ productId }) => productId === PRODUCT_IDS[id]);
        return product ? [{ id, displayPrice: product.displayPrice }] : [];
      });
    },
    restore: async () => ((await store.restore()) ? 'completed' : 'cancelled'),
    async getEntitlement() {
      const products = await listAndAcknowledge();
      const entitlement =
        PLAN_PRECEDENCE.find((planId) => isPaidFor(products, planId)) ?? 'expired';
      return { entitlement, checkedAt: clock.getNow() };
    },
    subscribeToChanges(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
