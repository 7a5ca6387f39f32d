import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Point } from '../../../shared/api/types';
import type {
  Destination,
  NamedPoint,
  ScreenProps,
  SearchParams,
} from '../../../shared/types/navigation';

/** What choosing a row does, for each purpose of Search. */
export function useSearchSelection(params: SearchParams) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Search'>['navigation']>();
  const [placeToSave, setPlaceToSave] = useState<Destination | null>(null);

  // `popTo` replaces Search when no preview is under it.
  function selectOrigin(origin: NamedPoint, isDriverPosition: boolean) {
    if (params.purpose === 'practice_origin') {
      const { level } = params;
      navigation.popTo('RoutePreview', { kind: 'practice', level, origin });
    } else if (params.purpose === 'origin') {
      navigation.popTo('RoutePreview', {
        kind: 'trip',
        destination: params.destination,
        origin: isDriverPosition ? undefined : origin,
      });
    }
  }

  function selectPlace(place: Destination) {
    Keyboard.dismiss();
    if (params.purpose === 'destination') {
      navigation.navigate('RoutePreview', { kind: 'trip', destination: place });
    } else if (params.purpose === 'saved_place') {
      setPlaceToSave(place);
    } else {
      selectOrigin(place, false);
    }
  }

  function selectDriverPosition(point: Point) {
    Keyboard.dismiss();
    selectOrigin({ label: t('search.currentLocation'), point }, true);
  }

  return {
    selectPlace,
    selectDriverPosition,
    placeToSave,
    cancelSave: () => setPlaceToSave(null),
  };
}
