import type { MapMarker } from '../../platform/map/MapView';
import type { Point, StressEvent } from '../api/types';

export function createRouteMarkers(
  stressEvents: readonly StressEvent[],
  destination: Point | undefined,
  origin?: Point,
): MapMarker[] {
  const markers = stressEvents.map(
    ({ location, type, polyline_idx }): MapMarker => ({
      id: `${type}_${polyline_idx}`,
      kind: 'stress_event',
      point: location,
    }),
  );
  if (origin) {
    markers.push({ id: 'origin', kind: 'origin', point: origin });
  }
  if (destination) {
    markers.push({
      id: 'destination',
      kind: 'destination',
      point: destination,
    });
  }
  return markers;
}
