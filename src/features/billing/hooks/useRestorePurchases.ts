import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAccount } from '../../../shared/account/AccountContext';
import { getBillingErrorMessage } from '../api/getBillingErrorMessage';
import { verifyPurchase } from '../api/verifyPurchase';

/** `onNotice` receives the text for every outcome. */
export function useRestorePurchases(onNotice: (message: string) => void) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const account = useAccount();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const purchase = await platform.billing.restore();
      return purchase !== null && verifyPurchase(platform, account, purchase);
    },
    onSuccess: isPremium =>
      onNotice(t(isPremium ? 'billing.restored' : 'billing.nothingToRestore')),
    onError: error => onNotice(getBillingErrorMessage(error)),
  });
  return { restorePurchases: () => mutate(), isRestoring: isPending };
}
