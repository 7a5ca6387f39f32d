import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BenefitList } from '../../../shared/components/BenefitList';
import { spacing } from '../../../shared/constants/theme';
import { LocationIllustration } from './LocationIllustration';

const REASONS = [
  { name: 'directions', icon: 'navigation-variant-outline' },
  { name: 'background', icon: 'cellphone-sound' },
  { name: 'privacy', icon: 'shield-lock-outline' },
] as const;

export function LocationStep() {
  const { t } = useTranslation();
  return (
    <View style={styles.step}>
      <LocationIllustration />
      <BenefitList
        benefits={REASONS.map(({ name, icon }) => ({
          icon,
          ...t(`onboarding.location.${name}`, { returnObjects: true }),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.sm },
});
