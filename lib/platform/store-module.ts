import { requireNativeModule } from 'expo';

export interface OwnedProduct {
  productId: string;
  /** True while Google Play waits for the payment. StoreKit does not list such purchases. */
  isPending: boolean;
  /** Present until a Google Play purchase has been acknowledged. */
  unacknowledgedToken?: string | null;
}

/** StoreKit's result, or Google Play's response code, by name. */
export type PurchaseStatus =
  'purchased' | 'pending' | 'cancelled' | 'alreadyOwned' | 'unverified' | 'networkError' | 'failed';

/** The same thin interface over StoreKit 2 and the Play Billing client. Calls reject on a store error. */
export interface StoreModule {
  listProducts(productIds: string[]): Promise<{ productId: string; displayPrice: string }[]>;
  purchase(productId: string): Promise<PurchaseStatus>;
  listOwnedProducts(): Promise<OwnedProduct[]>;
  /** Android only. iOS finishes each verified transaction as it arrives. */
  acknowledge?(purchaseToken: string): Promise<void>;
  /** Resolves to false if the user cancels the sign-in. */
  restore(): Promise<boolean>;
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}

export function getStoreModule(): StoreModule {
  return requireNativeModule<StoreModule>('StoreBillingModule');
}
