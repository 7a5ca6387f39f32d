import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Chip } from '../../../shared/components/Chip';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { ScreenIntro } from '../../../shared/components/ScreenIntro';
import type { ScreenProps } from '../../../shared/types/navigation';
import { showToast } from '../../../store/toastStore';
import { SmallPrint } from '../components/SmallPrint';
import { TextSection } from '../components/TextSection';
import libraries from '../libraries.json';

const ROAD_DATA_LICENCE_URL = 'https://www.openstreetmap.org/copyright';

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  const { t } = useTranslation();
  const text = t('legal.licences', { returnObjects: true });

  function openRoadDataLicence() {
    Linking.openURL(ROAD_DATA_LICENCE_URL).catch(() =>
      showToast(text.roadData.linkFailed),
    );
  }

  return (
    <Screen
      backdropTone="accent"
      header={<ScreenHeader onBack={navigation.goBack} />}
    >
      <ScreenIntro title={text.title} subtitle={text.summary} />
      <TextSection heading={text.roadData.heading} body={text.roadData.body}>
        <Chip
          icon="open-in-new"
          label={text.roadData.link}
          onPress={openRoadDataLicence}
          style={styles.link}
        />
      </TextSection>
      {text.credits.map(credit => (
        <TextSection key={credit.heading} {...credit} />
      ))}
      <TextSection heading={text.libraries}>
        {libraries.map(({ name, licence, copyright }) => (
          <SmallPrint
            key={name}
            title={name}
            text={[licence, copyright].filter(Boolean).join(' · ')}
          />
        ))}
      </TextSection>
      <TextSection heading={text.mit.heading}>
        <SmallPrint text={text.mit.body} />
      </TextSection>
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
