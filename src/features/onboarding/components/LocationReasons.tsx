import { useTranslation } from 'react-i18next';
import { BenefitList } from '../../../shared/components/BenefitList';
import { Card } from '../../../shared/components/Card';

const REASONS = [
  { name: 'directions', icon: 'navigation-variant-outline' },
  { name: 'background', icon: 'cellphone-sound' },
  { name: 'privacy', icon: 'shield-lock-outline' },
] as const;

export function LocationReasons() {
  const { t } = useTranslation();
  return (
    <Card>
      <BenefitList
        benefits={REASONS.map(({ name, icon }) => ({
          icon,
          ...t(`onboarding.location.${name}`, { returnObjects: true }),
        }))}
      />
    </Card>
  );
}
