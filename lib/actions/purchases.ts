import { isPlanId } from '../domain/access';
import type { Entitlement, PlanId } from '../domain/settings';
import type { PurchaseOutcome } from '../services/billing';
import type { Runtime } from './runtime';

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled';

/** Asks the store and saves its answer. Returns null, changing nothing, if that fails. */
export async function refreshEntitlement(runtime: Runtime): Promise<Entitlement | null> {
  const { billing, clock } = runtime.services;
  const requestedAt = clock.getNow();
  try {
    const check = await billing.getEntitlement();
    const savedAt = runtime.store.getState().overview?.settings.entitlementCheckedAt ?? 0;
    // A purchase that completed while this request was in flight is newer than its answer.
    const isSuperseded = savedAt > requestedAt && savedAt <= clock.getNow();
    if (!isSuperseded) await runtime.saveEntitlement(check);
    return check.entitlement;
  } catch {
    // Being offline is normal. The last saved answer applies for the grace period.
    return null;
  }
}

export async function purchasePlan(
  runtime: Runtime,
  planId: PlanId,
): Promise<PurchaseOutcome | 'unreachable'> {
  const { billing, clock } = runtime.services;
  const outcome = await billing.purchase(planId).catch(() => 'unreachable' as const);
  if (outcome === 'purchased') {
    // The store keeps the purchase, so the next refresh recovers it if this write fails.
    await runtime
      .saveEntitlement({ entitlement: planId, checkedAt: clock.getNow() })
      .catch((error: unknown) => console.warn('Saving the entitlement failed.', error));
  }
  return outcome;
}

export async function restorePurchases(runtime: Runtime): Promise<RestoreOutcome | 'unreachable'> {
  const outcome = await runtime.services.billing.restore().catch(() => 'unreachable' as const);
  if (outcome !== 'completed') return outcome;
  const entitlement = await refreshEntitlement(runtime);
  if (entitlement === null) return 'unreachable';
  return isPlanId(entitlement) ? 'restored' : 'nothingToRestore';
}
