import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { Skeleton } from '../../../shared/components/Skeleton';
import { spacing } from '../../../shared/constants/theme';
import { getPlaceIcon } from '../../places/getPlaceIcon';
import { useSavedPlaces } from '../../places/hooks/useSavedPlaces';
import { convertToDestination } from '../../search/destinations';
import { SectionError } from './SectionError';

const MAX_CHIP_COUNT = 8;

export function SavedPlacesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { places, isLoading, error, refetch } = useSavedPlaces();

  function addPlace() {
    navigation.navigate('Search', { purpose: 'saved_place' });
  }

  function renderContent() {
    if (isLoading) {
      return <Skeleton rowCount={1} />;
    }
    if (error) {
      return (
        <SectionError message={t('home.savedPlaces.error')} onRetry={refetch} />
      );
    }
    if (places.length === 0) {
      return (
        <Card hasPadding={false}>
          <ListRow
            icon="plus"
            title={t('home.savedPlaces.empty')}
            subtitle={t('home.savedPlaces.emptyHint')}
            onPress={addPlace}
          />
        </Card>
      );
    }
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.fullWidth}
        contentContainerStyle={styles.chips}
      >
        {places.slice(0, MAX_CHIP_COUNT).map(place => (
          <Chip
            key={place.id}
            icon={getPlaceIcon(place.label)}
            label={place.label}
            onPress={() =>
              navigation.navigate('RoutePreview', {
                kind: 'trip',
                destination: convertToDestination(place),
              })
            }
            style={styles.chip}
          />
        ))}
        <IconButton
          icon="plus"
          label={t('home.savedPlaces.add')}
          onPress={addPlace}
        />
      </ScrollView>
    );
  }

  return (
    <View>
      <SectionHeader
        title={t('home.savedPlaces.title')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('SavedPlaces'),
        }}
      />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
  chip: { maxWidth: 240 },
});
