import { Linking, type PlatformOSType } from 'react-native';
import type { CrashReporter } from '../crashReporting/CrashReporter';
import type { AppVisibility } from '../device/appVisibility';
import { hasNativeErrorCode } from '../hasNativeErrorCode';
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
  appVisibility: AppVisibility,
  crashReporter: CrashReporter,
): Billing {
  const store = os === 'ios' ? 'app_store' : 'google_play';
  const purchasesByProof = new Map<string, StorePurchase>();

  function registerPurchase(storePurchase: StorePurchase): PurchaseProof {
    purchasesByProof.set(storePurchase.proof, storePurchase);
    return { store, proof: storePurchase.proof };
  }

  async function getActivePurchases(): Promise<StorePurchase[]> {
    const purchases = await nativeModule.getPurchases();
    return purchases.filter(({ state }) => state === 'purchased');
  }

  async function getEntitlement(): Promise<PurchaseProof | null> {
    const [activePurchase] = await getActivePurchases();
    return activePurchase ? registerPurchase(activePurchase) : null;
  }

  async function purchase(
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

    // Google Play sends no event for a purchase that completed while the app was away.
    async function reportUnacknowledgedPurchases(): Promise<void> {
      try {
        (await getActivePurchases())
          .filter(({ isAcknowledged }) => !isAcknowledged)
          .forEach(storePurchase => listener(registerPurchase(storePurchase)));
      } catch (error) {
        if (!hasNativeErrorCode(error, 'store_unavailable')) {
          crashReporter.captureError(error);
        }
      }
    }
    const unsubscribeFromVisibility = appVisibility.subscribe(isVisible => {
      if (isVisible && store === 'google_play') {
        reportUnacknowledgedPurchases();
      }
    });

    return () => {
      subscription.remove();
      unsubscribeFromVisibility();
    };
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
    purchase,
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
