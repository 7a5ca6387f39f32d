import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BillingPackage } from '../../../platform/billing/Billing';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { SelectionMark } from '../../../shared/components/SelectionMark';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/constants/theme';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';

type Props = {
  billingPackage: BillingPackage;
  isSelected: boolean;
  onSelect: () => void;
};

function formatMonthlyPrice(annualPackage: BillingPackage): string {
  return new Intl.NumberFormat('en-GB', {
    style: 'currency',
    currency: annualPackage.currencyCode,
  }).format(annualPackage.priceAmount / 12);
}

export function PackageCard({ billingPackage, isSelected, onSelect }: Props) {
  const { t } = useTranslation();
  const { period, displayPrice } = billingPackage;
  const isLargeText = useIsLargeText();
  const price = <AppText variant="heading">{displayPrice}</AppText>;
  return (
    <Card isSelected={isSelected} hasPadding={false}>
      <Touchable
        role="radio"
        label={t(`billing.${period}.label`, { price: displayPrice })}
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.row}
      >
        <SelectionMark isSelected={isSelected} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{t(`billing.${period}.name`)}</AppText>
          {isLargeText && price}
          {period === 'annual' && (
            <AppText variant="caption" color="textSecondary">
              {t('billing.pricePerMonth', {
                price: formatMonthlyPrice(billingPackage),
              })}
            </AppText>
          )}
        </View>
        {!isLargeText && price}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 58,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
  },
  text: { flex: 1 },
});
