import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type ComponentProps } from 'react';
import { createPortal } from 'react-dom';
import { MapMarkerIcon } from '../../../src/platform/map/MapMarkerIcon';
import type { Point } from '../../../src/shared/api/types';

type Props = ComponentProps<typeof MapMarkerIcon> & {
  map: MapLibreMap;
  point: Point;
  headingDeg?: number;
};

export function PreviewMarker({ map, kind, point, headingDeg = 0 }: Props) {
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div') }),
  );

  useEffect(() => {
    marker.setLngLat(point).setRotation(headingDeg).addTo(map);
    return () => {
      marker.remove();
    };
  }, [marker, map, point, headingDeg]);

  return createPortal(<MapMarkerIcon kind={kind} />, marker.getElement());
}
