import { LngLatBounds, type Map as MapLibreMap } from 'maplibre-gl';
import {
  FIT_MARGIN,
  FOLLOW_PITCH_DEG,
  MAX_FIT_ZOOM,
} from '../../../src/platform/map/cameraPose';
import type {
  MapCamera,
  MapPadding,
  VehiclePose,
} from '../../../src/platform/map/MapView';

/** MapLibre's tiles are 512 pixels wide, twice Google's. */
const ZOOM_OFFSET = -1;

export function applyCamera(
  map: MapLibreMap,
  camera: MapCamera,
  padding: MapPadding,
  vehicle: VehiclePose | undefined,
) {
  map.setPadding(padding);
  switch (camera.mode) {
    case 'center':
      map.jumpTo({
        center: camera.center,
        zoom: camera.zoom + ZOOM_OFFSET,
        bearing: 0,
        pitch: 0,
      });
      break;
    case 'fit':
      if (camera.points.length > 0) {
        const bounds = new LngLatBounds();
        camera.points.forEach(point => bounds.extend(point));
        map.jumpTo({ bearing: 0, pitch: 0 });
        map.fitBounds(bounds, {
          padding: FIT_MARGIN,
          maxZoom: MAX_FIT_ZOOM + ZOOM_OFFSET,
          animate: false,
        });
      }
      break;
    case 'follow':
      map.jumpTo({ pitch: FOLLOW_PITCH_DEG });
      if (vehicle) {
        followVehicle(map, vehicle, camera.zoom, 0);
      }
  }
}

/** Moves at a constant speed, so that successive poses join into one motion. */
export function followVehicle(
  map: MapLibreMap,
  vehicle: VehiclePose,
  zoom: number,
  durationMs: number,
) {
  map.easeTo({
    center: vehicle.point,
    bearing: vehicle.headingDeg,
    zoom: zoom + ZOOM_OFFSET,
    duration: durationMs,
    easing: progress => progress,
  });
}
