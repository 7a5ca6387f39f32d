import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { IconNote } from '../../../shared/components/IconNote';
import { ListRow } from '../../../shared/components/ListRow';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useCurrentPosition } from '../../location/hooks/useCurrentPosition';
import { SavePlaceDialog } from '../../places/components/SavePlaceDialog';
import { useSavedPlaces } from '../../places/hooks/useSavedPlaces';
import { PlaceList } from '../components/PlaceList';
import { SearchField } from '../components/SearchField';
import { SearchResults } from '../components/SearchResults';
import { filterSavedPlaces } from '../filterSavedPlaces';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { useSearchSelection } from '../hooks/useSearchSelection';

/** The list is not virtualised, and typing finds the rest. */
const MAX_SAVED_PLACE_COUNT = 12;
/** A town's name can match every saved place, which would push predictions off the screen. */
const MAX_SAVED_MATCH_COUNT = 3;

export function SearchScreen({
  navigation,
  route: { params },
}: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { selectPlace, selectDriverPosition, placeToSave, cancelSave } =
    useSearchSelection(params);
  const { position } = useCurrentPosition();
  const { places } = useSavedPlaces();
  const search = usePlaceSearch(text, position?.point);

  const matchingPlaces =
    params.purpose === 'saved_place' ? [] : filterSavedPlaces(places, text);
  const hasPredictions =
    search.status === 'success' && search.predictions.length > 0;
  const savedPlaces = matchingPlaces.slice(
    0,
    hasPredictions || search.status === 'loading'
      ? MAX_SAVED_MATCH_COUNT
      : MAX_SAVED_PLACE_COUNT,
  );
  const isChoosingOrigin =
    params.purpose === 'origin' || params.purpose === 'practice_origin';
  const driverPoint = position?.source === 'live' ? position.point : undefined;
  const isDriverPositionListed =
    isChoosingOrigin && driverPoint !== undefined && text === '';
  const hasSavedPlaces = savedPlaces.length > 0;

  return (
    <Screen
      header={
        <SearchField
          label={t(`search.label.${params.purpose}`)}
          value={text}
          onChangeText={setText}
          onBack={navigation.goBack}
        />
      }
    >
      {hasSavedPlaces && (
        <OfflineBanner message={t('search.savedPlacesOnly')} />
      )}
      {isDriverPositionListed && (
        <Card hasPadding={false}>
          <ListRow
            icon="crosshairs-gps"
            title={t('search.currentLocation')}
            onPress={() => selectDriverPosition(driverPoint)}
          />
        </Card>
      )}
      {hasSavedPlaces && (
        <PlaceList
          title={t('search.savedPlaces')}
          places={savedPlaces}
          driverPoint={driverPoint}
          onSelect={selectPlace}
        />
      )}
      {text === '' && matchingPlaces.length > savedPlaces.length && (
        <IconNote icon="magnify" text={t('search.moreSavedPlaces')} />
      )}
      <SearchResults
        search={search}
        listedPlaceIds={savedPlaces.map(place => place.place_id)}
        driverPoint={driverPoint}
        onSelect={selectPlace}
      />
      {placeToSave && (
        <SavePlaceDialog
          destination={placeToSave}
          onSaved={navigation.goBack}
          onCancel={cancelSave}
        />
      )}
    </Screen>
  );
}
