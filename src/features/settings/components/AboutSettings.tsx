import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../shared/components/ActionRow';
import { SettingsCard } from './SettingsCard';

export function AboutSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsCard hasRowPadding={false}>
      <ActionRow
        hasChevron
        icon="shield-lock-outline"
        title={t('legal.privacy.title')}
        onPress={() =>
          navigation.navigate('LegalDocument', { document: 'privacy' })
        }
      />
      <ActionRow
        hasChevron
        icon="file-document-outline"
        title={t('legal.terms.title')}
        onPress={() =>
          navigation.navigate('LegalDocument', { document: 'terms' })
        }
      />
      <ActionRow
        hasChevron
        icon="map-outline"
        title={t('legal.licences.title')}
        onPress={() => navigation.navigate('Licences')}
      />
    </SettingsCard>
  );
}
