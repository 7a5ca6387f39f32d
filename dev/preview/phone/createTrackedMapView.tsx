import { useEffect, type ComponentType } from 'react';
import type { MapViewProps } from '../../../src/platform/map/MapView';
import type { Point } from '../../../src/shared/api/types';

/** Reports the route on the driving map, which is how the simulated driver knows where to go. */
export function createTrackedMapView(
  MapView: ComponentType<MapViewProps>,
  onRouteLineChange: (routeLine: readonly Point[] | null) => void,
) {
  return function TrackedMapView(props: MapViewProps) {
    const isDriving = !props.isInteractive;
    const { routeLine } = props;
    useEffect(() => {
      if (isDriving && routeLine?.length) {
        onRouteLineChange(routeLine);
      }
    }, [isDriving, routeLine]);
    useEffect(
      () => (isDriving ? () => onRouteLineChange(null) : undefined),
      [isDriving],
    );
    return <MapView {...props} />;
  };
}
