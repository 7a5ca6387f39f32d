import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import type { Point } from '../../shared/api/types';
import { MapMarkerIcon } from './MapMarkerIcon';
import type { MapMarker } from './MapView';
import { toLatLng } from './toLatLng';

type Props = {
  kind: MapMarker['kind'] | 'vehicle';
  point: Point;
  headingDeg?: number;
};

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const ARTWORK_RENDER_DELAY_MS = 500;
const Z_INDEXES = {
  stress_event: 1,
  origin: 2,
  destination: 3,
  user_location: 4,
  vehicle: 5,
} as const;

export function GoogleMapMarker({ kind, point, headingDeg }: Props) {
  // The map shows a bitmap of the artwork. Tracking redraws it on every frame,
  // and never tracking can capture it before it has rendered.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsTracking(false),
      ARTWORK_RENDER_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(point)}
      anchor={CENTER_ANCHOR}
      flat={headingDeg !== undefined}
      rotation={headingDeg}
      tappable={false}
      tracksViewChanges={isTracking}
      zIndex={Z_INDEXES[kind]}
    >
      <MapMarkerIcon kind={kind} />
    </Marker>
  );
}
