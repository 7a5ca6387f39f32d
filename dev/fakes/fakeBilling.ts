import type {
  Billing,
  BillingPackage,
  PurchaseProof,
} from '../../src/platform/billing/Billing';
import { createEmitter } from './createEmitter';
import type { DevServerClient } from './devServerClient';

export const STORE_OUTCOMES = [
  'succeed',
  'cancel',
  'fail',
  'pending',
  'unavailable',
  'unresponsive',
] as const;

export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

export const MONTHLY_PACKAGE: BillingPackage = {
  id: 'uk.steadyway.premium.monthly',
  period: 'monthly',
  displayPrice: '£4.99',
  priceAmount: 4.99,
  currencyCode: 'GBP',
};

const ANNUAL_PACKAGE: BillingPackage = {
  id: 'uk.steadyway.premium.annual',
  period: 'annual',
  displayPrice: '£29.99',
  priceAmount: 29.99,
  currencyCode: 'GBP',
};

interface FakeBilling extends Billing {
  outcome: StoreOutcome;
  /** What `restore` and `getEntitlement` find. */
  subscription: PurchaseProof | null;
  finishedPurchases: PurchaseProof[];
  /** Completes the purchase that is pending, if there is one. */
  approvePendingPurchase(): Promise<void>;
}

export function createFakeBilling(
  issuer: Pick<DevServerClient, 'issuePurchaseProof'>,
): FakeBilling {
  const purchases = createEmitter<PurchaseProof>();
  let pendingOrder: { productId: string; accountId: string } | null = null;

  function assertAvailable() {
    if (billing.outcome === 'unavailable') {
      throw new Error('The fake store is set to unavailable');
    }
  }

  async function createSubscription(productId: string, accountId: string) {
    const purchase = await issuer.issuePurchaseProof(productId, accountId);
    billing.subscription = purchase;
    return purchase;
  }

  async function getSubscription() {
    assertAvailable();
    return billing.subscription;
  }

  const billing: FakeBilling = {
    outcome: 'succeed',
    subscription: null,
    finishedPurchases: [],
    async getPackages() {
      assertAvailable();
      if (billing.outcome === 'unresponsive') {
        return new Promise(() => {});
      }
      return [MONTHLY_PACKAGE, ANNUAL_PACKAGE];
    },
    async purchase(productId, accountId) {
      assertAvailable();
      switch (billing.outcome) {
        case 'succeed':
          return {
            status: 'purchased',
            purchase: await createSubscription(productId, accountId),
          };
        case 'pending':
          pendingOrder = { productId, accountId };
          return { status: 'pending' };
        case 'cancel':
          return { status: 'cancelled' };
        default:
          return { status: 'failed' };
      }
    },
    restore: getSubscription,
    getEntitlement: getSubscription,
    async finishPurchase(purchase) {
      assertAvailable();
      billing.finishedPurchases.push(purchase);
    },
    subscribeToPurchases: purchases.subscribe,
    openSubscriptionManagement: async () => assertAvailable(),
    async approvePendingPurchase() {
      if (pendingOrder) {
        const { productId, accountId } = pendingOrder;
        pendingOrder = null;
        purchases.emit(await createSubscription(productId, accountId));
      }
    },
  };
  return billing;
}
