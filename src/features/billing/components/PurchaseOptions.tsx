import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Skeleton } from '../../../shared/components/Skeleton';
import { spacing } from '../../../shared/constants/theme';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useLevelsWithoutRoads } from '../../exposure/hooks/useLevelsWithoutRoads';
import { LegalLinks } from '../../legal/components/LegalLinks';
import { usePackages } from '../hooks/usePackages';
import { usePurchase } from '../hooks/usePurchase';
import { useRestorePurchases } from '../hooks/useRestorePurchases';
import { LevelAvailabilityNote } from './LevelAvailabilityNote';
import { PackageCard } from './PackageCard';

export function PurchaseOptions() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: packages = [], isPending, refetch } = usePackages();
  const availability = useLevelsWithoutRoads();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [notice, setNotice] = useState<string | null>(null);
  const { purchasePackage, isPurchasing } = usePurchase(setNotice);
  const { restorePurchases, isRestoring } = useRestorePurchases(setNotice);
  const packageId = selectedId ?? packages[0]?.id;
  const isUnavailable = !isPending && packages.length === 0;
  // The driver must be able to read which levels have no roads before paying.
  const canPurchase =
    !isPending && !isRestoring && isOnline && availability.status !== 'pending';
  const message = isOnline ? notice : t('billing.offline');

  function startPurchase() {
    if (packageId) {
      setNotice(null);
      purchasePackage(packageId);
    }
  }

  return (
    <View style={styles.options}>
      {isOnline && <LevelAvailabilityNote availability={availability} />}
      {isPending && <Skeleton rowCount={2} />}
      {isUnavailable && (
        <Banner icon="store-outline" message={t('errors.store_unavailable')} />
      )}
      {packages.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('billing.packages')}
          style={styles.packages}
        >
          {packages.map(billingPackage => (
            <PackageCard
              key={billingPackage.id}
              billingPackage={billingPackage}
              isSelected={billingPackage.id === packageId}
              onSelect={() => setSelectedId(billingPackage.id)}
            />
          ))}
        </View>
      )}
      {message !== null && !isUnavailable && (
        <Banner icon="information-outline" message={message} />
      )}
      <View style={styles.actions}>
        {isUnavailable ? (
          <Button label={t('common.retry')} onPress={() => refetch()} />
        ) : (
          <>
            <Button
              label={t('billing.purchase')}
              isDisabled={!canPurchase}
              isLoading={isPurchasing}
              onPress={startPurchase}
            />
            <Button
              variant="text"
              label={t('billing.restore')}
              isDisabled={isPurchasing}
              isLoading={isRestoring}
              onPress={restorePurchases}
            />
          </>
        )}
        <LegalLinks preface={t('billing.renewal')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 12 },
  packages: { gap: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
