import type { PurchaseProof } from '../../../platform/billing/Billing';
import type { PlatformServices } from '../../../platform/PlatformServices';
import type { Account } from '../../../shared/account/Account';
import { createCachedEntitlement } from '../../../shared/account/entitlement';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';

/**
 * Resolves to whether the account now has Premium. The purchase is finished
 * only after the server has it, so that the store offers it again until then.
 */
export async function verifyPurchase(
  { billing, clock, crashReporter }: PlatformServices,
  { apiClient, queryClient, queries }: Account,
  purchase: PurchaseProof,
): Promise<boolean> {
  const entitlement = await unwrapResponse(
    apiClient.POST('/billing/verify', { body: purchase }),
  );
  const { queryKey } = queries.entitlement;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(
    queryKey,
    createCachedEntitlement(entitlement, clock.getTimeMs()),
  );
  await billing
    .finishPurchase(purchase)
    .catch(error => crashReporter.captureError(error));
  return entitlement.is_premium;
}

export const STORE_SYNC_QUERY_KEY = ['storeSync'];

/** Makes `PurchaseSync` verify the store's subscription again, with retries. */
export function requestStoreSync({ queryClient }: Account): void {
  queryClient.invalidateQueries({ queryKey: STORE_SYNC_QUERY_KEY });
}
