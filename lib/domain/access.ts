import type { Entitlement, License, PlanId } from './settings';
import { DAY_MS } from './time';

const TRIAL_DAY_COUNT = 30;
export const TRIAL_MS = TRIAL_DAY_COUNT * DAY_MS;
const OFFLINE_GRACE_MS = 7 * DAY_MS;

export type Access =
  | { kind: 'trial'; daysLeft: number }
  | { kind: 'paid'; planId: PlanId }
  /** A purchase that the store has not confirmed within the offline grace period. */
  | { kind: 'unconfirmed'; planId: PlanId }
  | { kind: 'expired' };

export function isPlanId(entitlement: Entitlement): entitlement is PlanId {
  return entitlement !== 'trial' && entitlement !== 'expired';
}

export function getTrialEndUtc(license: License): number {
  return license.firstLaunchUtc + TRIAL_MS;
}

export function getAccess(license: License, now: number): Access {
  const { entitlement } = license;
  if (isPlanId(entitlement) && now - license.entitlementCheckedAt <= OFFLINE_GRACE_MS) {
    return { kind: 'paid', planId: entitlement };
  }
  const trialRemainingMs = getTrialEndUtc(license) - now;
  if (!license.hasTrialEnded && trialRemainingMs > 0) {
    const daysLeft = Math.min(TRIAL_DAY_COUNT, Math.ceil(trialRemainingMs / DAY_MS));
    return { kind: 'trial', daysLeft };
  }
  return isPlanId(entitlement) ? { kind: 'unconfirmed', planId: entitlement } : { kind: 'expired' };
}

export function isReadOnly(license: License, now: number): boolean {
  const { kind } = getAccess(license, now);
  return kind === 'expired' || kind === 'unconfirmed';
}
