import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BenefitList } from '../../../shared/components/BenefitList';
import { Button } from '../../../shared/components/Button';
import { IconBadge } from '../../../shared/components/IconBadge';
import { IconButton } from '../../../shared/components/IconButton';
import { Screen } from '../../../shared/components/Screen';
import { ScreenIntro } from '../../../shared/components/ScreenIntro';
import { spacing } from '../../../shared/constants/theme';
import { useIsCompactHeight } from '../../../shared/hooks/useIsCompactHeight';
import type { ScreenProps } from '../../../shared/types/navigation';
import { PurchaseOptions } from '../components/PurchaseOptions';
import { useIsPremium } from '../hooks/useIsPremium';

const BENEFITS = [
  { name: 'levels', icon: 'stairs' },
  { name: 'voices', icon: 'account-voice' },
  { name: 'routes', icon: 'map-marker-path' },
] as const;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isCompact = useIsCompactHeight();
  return (
    <Screen backdropTone="premium">
      <View style={[styles.pitch, !isCompact && styles.spaciousPitch]}>
        <View style={styles.hero}>
          <IconBadge
            icon="crown-outline"
            tone="premium"
            size={isCompact ? 44 : 76}
          />
          <ScreenIntro
            align="center"
            title={t(isPremium ? 'billing.activeTitle' : 'billing.title')}
            subtitle={t(
              isPremium ? 'billing.activeSubtitle' : 'billing.subtitle',
            )}
          />
        </View>
        <View style={styles.benefits}>
          <BenefitList
            benefits={BENEFITS.map(({ name, icon }) => ({
              icon,
              ...t(`billing.benefits.${name}`, { returnObjects: true }),
            }))}
          />
        </View>
      </View>
      {isPremium ? (
        <Button label={t('common.continue')} onPress={navigation.goBack} />
      ) : (
        <PurchaseOptions />
      )}
      <View style={styles.close}>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexGrow: 1,
    justifyContent: 'center',
  },
  spaciousPitch: { gap: spacing.md },
  hero: { alignItems: 'center', gap: spacing.sm },
  benefits: { alignSelf: 'center', width: '100%', maxWidth: 342 },
  close: { position: 'absolute', top: spacing.sm, right: spacing.md },
});
