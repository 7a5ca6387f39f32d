import type { Point } from '../../src/shared/api/types';
import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../src/shared/utils/geo';

/** Planar, so for a `distanceM` of a few kilometres at most. */
export function translatePoint(
  point: Point,
  bearingDeg: number,
  distanceM: number,
): Point {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const degrees = distanceM / METERS_PER_DEGREE;
  return {
    lat: point.lat + degrees * Math.cos(bearing),
    lng:
      point.lng +
      (degrees * Math.sin(bearing)) / Math.cos(point.lat * RADIANS_PER_DEGREE),
  };
}
