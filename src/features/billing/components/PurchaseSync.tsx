import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAccount } from '../../../shared/account/AccountContext';
import { isTransientError } from '../../../shared/api/ApiError';
import {
  requestStoreSync,
  STORE_SYNC_QUERY_KEY,
  verifyPurchase,
} from '../api/verifyPurchase';

const MIN_SYNC_INTERVAL_MS = 60_000;
const MAX_RETRY_COUNT = 5;

/**
 * Sends the store's subscription to the server at launch, on returning to the
 * app and on reconnecting. That covers renewals, approvals of pending purchases
 * and a purchase whose verification was interrupted.
 */
export function PurchaseSync() {
  const platform = usePlatform();
  const account = useAccount();

  // Observed here so that it stays fresh whichever screen is open.
  useQuery(account.queries.entitlement);

  useQuery({
    queryKey: STORE_SYNC_QUERY_KEY,
    async queryFn() {
      const purchase = await platform.billing.getEntitlement();
      return purchase && verifyPurchase(platform, account, purchase);
    },
    staleTime: MIN_SYNC_INTERVAL_MS,
    gcTime: 0,
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && isTransientError(error),
  });

  useEffect(
    () =>
      platform.billing.subscribeToPurchases(purchase => {
        verifyPurchase(platform, account, purchase).catch(() =>
          requestStoreSync(account),
        );
      }),
    [account, platform],
  );

  return null;
}
