import type { LatLng } from 'react-native-maps';
import type { Point } from '../../shared/api/types';

export function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}
