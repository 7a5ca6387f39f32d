import type { MapCamera } from '../../platform/map/MapView';

/** Great Britain, for a map with no position to show. */
export const DEFAULT_CAMERA: MapCamera = {
  mode: 'center',
  center: { lat: 54, lng: -2.5 },
  zoom: 5,
};
