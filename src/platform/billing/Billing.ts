import type { Unsubscribe } from '../../shared/types/subscription';

export interface BillingPackage {
  id: string;
  period: 'monthly' | 'annual';
  /** Formatted by the store. */
  displayPrice: string;
  priceAmount: number;
  currencyCode: string;
}

/** Evidence of a subscription, for the server to verify. */
export interface PurchaseProof {
  store: 'app_store' | 'google_play';
  /** A signed App Store transaction, or a Google Play purchase token. */
  proof: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: PurchaseProof }
  | { status: 'cancelled' | 'pending' | 'failed' };

/** Methods that return a promise reject when the store is unavailable. */
export interface Billing {
  getPackages(): Promise<BillingPackage[]>;
  /** Binds the purchase to `accountId`. */
  purchase(id: string, accountId: string): Promise<PurchaseResult>;
  /** Synchronises with the store, which may ask the driver to sign in. */
  restore(): Promise<PurchaseProof | null>;
  /** The store's current subscription, without any prompt. */
  getEntitlement(): Promise<PurchaseProof | null>;
  /** Finishes or acknowledges a purchase. Call it once the server has verified the proof. */
  finishPurchase(purchase: PurchaseProof): Promise<void>;
  /** Reports renewals, and pending purchases that have completed. */
  subscribeToPurchases(
    listener: (purchase: PurchaseProof) => void,
  ): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
