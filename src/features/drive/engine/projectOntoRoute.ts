import type { Point } from '../../../shared/api/types';
import { clamp } from '../../../shared/utils/clamp';
import {
  getBearingDifferenceDeg,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../../shared/utils/geo';
import { getItem } from '../../../shared/utils/getItem';
import type { OffsetRange } from './indexedRoute';
import { findSegmentIndex, type RouteLine } from './routeLine';

export const OFF_ROUTE_DISTANCE_M = 40;

/** These costs separate the legs where a route crosses itself or doubles back. */
const COST_M_PER_HEADING_DEG = 0.2;
const COST_M_PER_UNEXPECTED_M = 0.15;

interface ProjectionQuery {
  point: Point;
  headingDeg: number | null;
  window: OffsetRange;
  expectedOffsetM: number;
}

export interface Projection {
  offsetM: number;
  distanceM: number;
  /** Zero when the heading is unknown. */
  headingErrorDeg: number;
}

/** Finds the vehicle's most likely position within `window`. The cost grows only with the window. */
export function projectOntoRoute(
  line: RouteLine,
  { point, headingDeg, window, expectedOffsetM }: ProjectionQuery,
): Projection {
  const metersPerLngDegree =
    METERS_PER_DEGREE * Math.cos(point.lat * RADIANS_PER_DEGREE);
  const lastIndex = findSegmentIndex(line, window.endOffsetM);
  let best = { offsetM: 0, distanceM: Infinity, headingErrorDeg: 0 };
  let bestCost = Infinity;

  for (
    let index = findSegmentIndex(line, window.startOffsetM);
    index <= lastIndex;
    index++
  ) {
    const { start, startOffsetM, lengthM, bearingDeg } = getItem(
      line.segments,
      index,
    );
    const eastM = (point.lng - start.lng) * metersPerLngDegree;
    const northM = (point.lat - start.lat) * METERS_PER_DEGREE;
    const unitEast = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
    const unitNorth = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
    const alongM = clamp(
      eastM * unitEast + northM * unitNorth,
      Math.max(0, window.startOffsetM - startOffsetM),
      Math.min(lengthM, window.endOffsetM - startOffsetM),
    );
    const distanceM = Math.hypot(
      eastM - alongM * unitEast,
      northM - alongM * unitNorth,
    );
    const offsetM = startOffsetM + alongM;
    const headingErrorDeg =
      headingDeg === null ? 0 : getBearingDifferenceDeg(headingDeg, bearingDeg);

    // Any candidate within OFF_ROUTE_DISTANCE_M beats every candidate beyond it.
    const isNear = distanceM <= OFF_ROUTE_DISTANCE_M;
    const isBestNear = best.distanceM <= OFF_ROUTE_DISTANCE_M;
    const cost = isNear
      ? distanceM +
        headingErrorDeg * COST_M_PER_HEADING_DEG +
        Math.abs(offsetM - expectedOffsetM) * COST_M_PER_UNEXPECTED_M
      : distanceM;
    if (isNear === isBestNear ? cost < bestCost : isNear) {
      best = { offsetM, distanceM, headingErrorDeg };
      bestCost = cost;
    }
  }
  return best;
}
