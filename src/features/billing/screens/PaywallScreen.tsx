import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BenefitList } from '../../../shared/components/BenefitList';
import { Button } from '../../../shared/components/Button';
import { IconBadge } from '../../../shared/components/IconBadge';
import { IconButton } from '../../../shared/components/IconButton';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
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
  const title = t(isPremium ? 'billing.activeTitle' : 'billing.title');
  const subtitle = t(isPremium ? 'billing.activeSubtitle' : 'billing.subtitle');
  // On a compact screen the plans need the hero's room, so the title moves to the header.
  const hasHero = isPremium || !isCompact;
  const closeButton = (
    <IconButton
      icon="close"
      label={t('common.close')}
      onPress={navigation.goBack}
    />
  );
  return (
    <Screen
      backdropTone="premium"
      header={!hasHero && <ScreenHeader title={title} action={closeButton} />}
      footer={
        isPremium && (
          <Button label={t('common.continue')} onPress={navigation.goBack} />
        )
      }
    >
      <View style={styles.overview}>
        {hasHero && (
          <View style={styles.hero}>
            <IconBadge icon="crown-outline" tone="premium" size={76} />
            <ScreenIntro align="center" title={title} subtitle={subtitle} />
          </View>
        )}
        <View style={styles.benefits}>
          <BenefitList
            benefits={BENEFITS.map(({ name, icon }) => ({
              icon,
              ...t(`billing.benefits.${name}`, { returnObjects: true }),
            }))}
          />
        </View>
      </View>
      {!isPremium && <PurchaseOptions />}
      {hasHero && !isPremium && <View style={styles.close}>{closeButton}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.sm,
  },
  hero: { alignItems: 'center', gap: spacing.sm },
  benefits: { alignSelf: 'center', maxWidth: '100%' },
  close: { position: 'absolute', top: spacing.sm, right: spacing.md },
});
