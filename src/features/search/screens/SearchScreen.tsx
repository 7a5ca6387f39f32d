import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Point } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { IconNote } from '../../../shared/components/IconNote';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import type {
  Destination,
  NamedPoint,
  ScreenProps,
} from '../../../shared/types/navigation';
import { useCurrentPosition } from '../../location/hooks/useCurrentPosition';
import { useSavedPlaces } from '../../places/hooks/useSavedPlaces';
import { PlaceList } from '../components/PlaceList';
import { SavePlaceDialog } from '../components/SavePlaceDialog';
import { SearchField } from '../components/SearchField';
import { SearchResults } from '../components/SearchResults';
import { filterSavedPlaces } from '../filterSavedPlaces';
import { usePlaceSearch } from '../hooks/usePlaceSearch';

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
  const [placeToSave, setPlaceToSave] = useState<Destination | null>(null);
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

  // Replaces this screen when no preview is under it.
  function openPracticePreview(level: number, origin: NamedPoint) {
    navigation.popTo('RoutePreview', { kind: 'practice', level, origin });
  }

  function selectDriverPoint(point: Point) {
    if (params.purpose === 'practice_origin') {
      openPracticePreview(params.level, {
        label: t('search.currentLocation'),
        point,
      });
    } else if (params.purpose === 'origin') {
      navigation.popTo('RoutePreview', {
        kind: 'trip',
        destination: params.destination,
      });
    }
  }

  function selectPlace(place: Destination) {
    Keyboard.dismiss();
    switch (params.purpose) {
      case 'destination':
        navigation.navigate('RoutePreview', {
          kind: 'trip',
          destination: place,
        });
        break;
      case 'origin':
        navigation.popTo('RoutePreview', {
          kind: 'trip',
          destination: params.destination,
          origin: place,
        });
        break;
      case 'practice_origin':
        openPracticePreview(params.level, place);
        break;
      case 'saved_place':
        setPlaceToSave(place);
    }
  }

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
      {isChoosingOrigin && driverPoint && text === '' && (
        <Card hasPadding={false}>
          <ListRow
            icon="crosshairs-gps"
            title={t('search.currentLocation')}
            onPress={() => selectDriverPoint(driverPoint)}
          />
        </Card>
      )}
      {savedPlaces.length > 0 && (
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
        hasSavedPlaces={savedPlaces.length > 0}
        driverPoint={driverPoint}
        onSelect={selectPlace}
      />
      {placeToSave && (
        <SavePlaceDialog
          destination={placeToSave}
          onSaved={navigation.goBack}
          onCancel={() => setPlaceToSave(null)}
        />
      )}
    </Screen>
  );
}
