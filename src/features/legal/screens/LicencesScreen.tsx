import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { spacing } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { TextSection } from '../components/TextSection';
import libraries from '../libraries.json';

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  const { t } = useTranslation();
  const credits = t('legal.licences.credits', { returnObjects: true });
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('legal.licences.title')}
          onBack={navigation.goBack}
        />
      }
    >
      {credits.map(credit => (
        <Card key={credit.heading}>
          <TextSection {...credit} />
        </Card>
      ))}
      <SectionHeader title={t('legal.licences.libraries')} />
      <Card style={styles.libraries}>
        {libraries.map(({ name, licence, copyright }) => (
          <View key={name} accessible>
            <AppText variant="captionStrong">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {[licence, copyright].filter(Boolean).join(' · ')}
            </AppText>
          </View>
        ))}
      </Card>
      <Card>
        <TextSection {...t('legal.licences.mit', { returnObjects: true })} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ libraries: { gap: spacing.md } });
