import polyline from '@mapbox/polyline';
import type { Point } from '../api/types';

const POLYLINE_PRECISION = 6;

export function decodePolyline(encoded: string): Point[] {
  return polyline
    .decode(encoded, POLYLINE_PRECISION)
    .map(([lat, lng]) => ({ lat, lng }));
}

export function encodePolyline(points: readonly Point[]): string {
  return polyline.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    POLYLINE_PRECISION,
  );
}
