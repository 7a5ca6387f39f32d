import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { LoadErrorMessage } from '../../../shared/components/LoadErrorMessage';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Skeleton } from '../../../shared/components/Skeleton';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import type { ScreenProps } from '../../../shared/types/navigation';
import { convertToDestination } from '../../search/destinations';
import { SavedPlaceList } from '../components/SavedPlaceList';
import { useSavedPlaces } from '../hooks/useSavedPlaces';

export function SavedPlacesScreen({ navigation }: ScreenProps<'SavedPlaces'>) {
  const { t } = useTranslation();
  const { places, isLoading, error, refetch } = useSavedPlaces();
  const hasPlaces = places.length > 0;
  const addAction = {
    label: t('places.add'),
    onPress: () => navigation.navigate('Search', { purpose: 'saved_place' }),
  };

  function renderContent() {
    if (isLoading) {
      return <Skeleton rowCount={4} />;
    }
    if (error) {
      return (
        <LoadErrorMessage
          title={t('places.loadFailed')}
          error={error}
          onRetry={refetch}
        />
      );
    }
    if (!hasPlaces) {
      return (
        <StatusMessage
          icon="map-marker-star-outline"
          title={t('places.empty.title')}
          message={t('places.empty.message')}
          action={addAction}
        />
      );
    }
    return (
      <SavedPlaceList
        places={places}
        onOpenPlace={place =>
          navigation.navigate('RoutePreview', {
            kind: 'trip',
            destination: convertToDestination(place),
          })
        }
      />
    );
  }

  return (
    <Screen
      isScrollable={!hasPlaces}
      header={
        <ScreenHeader title={t('places.title')} onBack={navigation.goBack} />
      }
      footer={hasPlaces && <Button icon="plus" {...addAction} />}
    >
      {renderContent()}
    </Screen>
  );
}
