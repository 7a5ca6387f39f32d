import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { ScreenIntro } from '../../../shared/components/ScreenIntro';
import type { ScreenProps } from '../../../shared/types/navigation';
import { TextSection } from '../components/TextSection';

export function LegalDocumentScreen({
  navigation,
  route,
}: ScreenProps<'LegalDocument'>) {
  const { document } = route.params;
  const { t } = useTranslation();
  const sections = t(`legal.${document}.sections`, { returnObjects: true });
  return (
    <Screen
      backdropTone="accent"
      header={<ScreenHeader onBack={navigation.goBack} />}
    >
      <ScreenIntro
        title={t(`legal.${document}.title`)}
        subtitle={t(`legal.${document}.summary`)}
      />
      {sections.map(section => (
        <TextSection key={section.heading} {...section} />
      ))}
    </Screen>
  );
}
