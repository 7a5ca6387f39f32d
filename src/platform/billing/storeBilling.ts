import { Linking, type PlatformOSType } from 'react-native';
import type { Spec, StorePurchase } from '../specs/NativeBilling';
import type { Billing, PurchaseProof, PurchaseResult } from './Billing';
import { PRODUCTS } from './products';

const MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play:
    'https://play.google.com/store/account/subscriptions?package=uk.steadyway.app',
} as const;

export function createStoreBilling(
  nativeModule: Spec,
  os: PlatformOSType,
): Billing {
  const store = os === 'ios' ? 'app_store' : 'google_play';
  const purchasesByProof = new Map<string, StorePurchase>();

  function registerPurchase(storePurchase: StorePurchase): PurchaseProof {
    purchasesByProof.set(storePurchase.proof, storePurchase);
    return { store, proof: storePurchase.proof };
  }

  async function getEntitlement(): Promise<PurchaseProof | null> {
    const activePurchases = (await nativeModule.getPurchases()).filter(
      ({ state }) => state === 'purchased',
    );
    // Google Play refunds a purchase that stays unacknowledged for three days.
    const storePurchase =
      activePurchases.find(({ isAcknowledged }) => !isAcknowledged) ??
      activePurchases[0];
    return storePurchase ? registerPurchase(storePurchase) : null;
  }

  async function purchasePackage(
    id: string,
    accountId: string,
  ): Promise<PurchaseResult> {
    const result = await nativeModule.purchase(id, accountId);
    if (result.status === 'already_owned') {
      const entitlement = await getEntitlement();
      return entitlement
        ? { status: 'purchased', purchase: entitlement }
        : { status: 'failed' };
    }
    if (result.status !== 'completed') {
      return { status: result.status };
    }
    if (result.purchase?.state === 'purchased') {
      return {
        status: 'purchased',
        purchase: registerPurchase(result.purchase),
      };
    }
    return {
      status: result.purchase?.state === 'pending' ? 'pending' : 'failed',
    };
  }

  function subscribeToPurchases(listener: (proof: PurchaseProof) => void) {
    const subscription = nativeModule.onPurchaseUpdated(storePurchase => {
      if (storePurchase.state === 'purchased') {
        listener(registerPurchase(storePurchase));
      }
    });
    return () => subscription.remove();
  }

  return {
    async getPackages() {
      const storeProducts = await nativeModule.getProducts(
        PRODUCTS.map(({ id }) => id),
      );
      const packages = PRODUCTS.flatMap(({ id, period }) => {
        const product = storeProducts.find(candidate => candidate.id === id);
        return product ? [{ ...product, period }] : [];
      });
      if (packages.length === 0) {
        throw new Error(`${store} returned none of the subscription products.`);
      }
      return packages;
    },
    purchase: purchasePackage,
    async restore() {
      await nativeModule.synchronizePurchases();
      return getEntitlement();
    },
    getEntitlement,
    async finishPurchase({ proof }) {
      const storePurchase = purchasesByProof.get(proof);
      if (storePurchase && !storePurchase.isAcknowledged) {
        await nativeModule.finishPurchase(storePurchase.id);
      }
      purchasesByProof.delete(proof);
    },
    subscribeToPurchases,
    openSubscriptionManagement: () => Linking.openURL(MANAGEMENT_URLS[store]),
  };
}
