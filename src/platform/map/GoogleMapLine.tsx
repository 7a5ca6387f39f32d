import { memo } from 'react';
import { Polyline } from 'react-native-maps';
import type { Point } from '../../shared/api/types';
import { toLatLng } from './toLatLng';

type Props = {
  points: readonly Point[];
  color: string;
  width: number;
  zIndex: number;
};

/** Memoised, because the map renders on every fix and a route has thousands of points. */
export const GoogleMapLine = memo(({ points, color, width, zIndex }: Props) => (
  <Polyline
    coordinates={points.map(toLatLng)}
    strokeColor={color}
    strokeWidth={width}
    lineCap="round"
    lineJoin="round"
    zIndex={zIndex}
  />
));
