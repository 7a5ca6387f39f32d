import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/PlatformContext';
import { ActionRow } from '../../../shared/components/ActionRow';
import { showToast } from '../../../store/toastStore';
import { useIsPremium } from '../../billing/hooks/useIsPremium';
import { useRestorePurchases } from '../../billing/hooks/useRestorePurchases';
import { SettingsCard } from './SettingsCard';

export function SubscriptionSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing } = usePlatform();
  const isPremium = useIsPremium();
  const { restorePurchases, isRestoring } = useRestorePurchases(showToast);

  function manageSubscription() {
    billing
      .openSubscriptionManagement()
      .catch(() => showToast(t('errors.store_unavailable')));
  }

  return (
    <SettingsCard hasRowPadding={false}>
      {isPremium ? (
        <ActionRow
          hasChevron
          icon="crown-outline"
          tone="premium"
          title={t('settings.subscription.manage')}
          subtitle={t('settings.subscription.active')}
          onPress={manageSubscription}
        />
      ) : (
        <ActionRow
          hasChevron
          icon="crown-outline"
          tone="premium"
          title={t('billing.title')}
          subtitle={t('settings.subscription.upgrade')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <ActionRow
        icon="restore"
        title={t('billing.restore')}
        isBusy={isRestoring}
        onPress={restorePurchases}
      />
    </SettingsCard>
  );
}
