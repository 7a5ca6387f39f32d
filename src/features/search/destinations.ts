import type { PlacePrediction, SavedPlace } from '../../shared/api/types';
import type { Destination } from '../../shared/types/navigation';

export function convertToDestination(
  place: SavedPlace | PlacePrediction,
): Destination {
  return {
    label: 'label' in place ? place.label : place.name,
    point: { lat: place.lat, lng: place.lng },
    placeId: place.place_id,
    address: place.address,
  };
}
