import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type StoreProduct = {
  id: string;
  displayPrice: string;
  priceAmount: number;
  currencyCode: string;
};

export type StorePurchase = {
  /** The original App Store transaction id, or the Google Play purchase token. */
  id: string;
  proof: string;
  state: 'purchased' | 'pending' | 'suspended' | 'revoked';
  /** Google Play only. */
  isAcknowledged?: boolean;
};

export type StorePurchaseResult = {
  status: 'completed' | 'cancelled' | 'pending' | 'already_owned' | 'failed';
  /** Present when `status` is `completed`. */
  purchase?: StorePurchase;
};

/** Promises reject with the code `store_unavailable` when the store returns an error. */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchase(productId: string, accountId: string): Promise<StorePurchaseResult>;
  getPurchases(): Promise<StorePurchase[]>;
  synchronizePurchases(): Promise<void>;
  finishPurchase(purchaseId: string): Promise<void>;
  /** Reports changes that happen outside a call to `purchase`. */
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<StorePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
