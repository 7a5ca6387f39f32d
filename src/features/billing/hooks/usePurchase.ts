import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAccount } from '../../../shared/account/AccountContext';
import { isTransientError } from '../../../shared/api/ApiError';
import { getBillingErrorMessage } from '../api/getBillingErrorMessage';
import { requestStoreSync, verifyPurchase } from '../api/verifyPurchase';

/** `onNotice` receives the text for any outcome but success or cancellation. */
export function usePurchase(onNotice: (message: string) => void) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const account = useAccount();
  const { mutate, isPending } = useMutation({
    async mutationFn(packageId: string) {
      const result = await platform.billing.purchase(
        packageId,
        account.accountId,
      );
      if (result.status !== 'purchased') {
        return result.status;
      }
      const isPremium = await verifyPurchase(
        platform,
        account,
        result.purchase,
      );
      return isPremium ? 'purchased' : 'pending';
    },
    onSuccess(status) {
      if (status === 'pending' || status === 'failed') {
        onNotice(t(`billing.${status}`));
      }
    },
    onError(error) {
      if (isTransientError(error)) {
        requestStoreSync(account);
        onNotice(t('billing.unverified'));
      } else {
        onNotice(getBillingErrorMessage(error));
      }
    },
  });
  return { purchasePackage: mutate, isPurchasing: isPending };
}
