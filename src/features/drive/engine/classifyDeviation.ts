import { getDistanceM } from '../../../shared/utils/geo';
import { isMoving } from './motion';
import { OFF_ROUTE_DISTANCE_M, type Projection } from './projectOntoRoute';
import type { Motion, Tracking } from './types';

export const MAX_COUNTED_ACCURACY_M = 40;
const ALIGNED_DISTANCE_M = 20;
const ALIGNED_HEADING_DEG = 45;
const REVERSED_HEADING_DEG = 135;
const REVERSED_DISTANCE_M = 15;
/** Car-park speed, about 11 mph. */
const LOW_SPEED_MPS = 5;
const DEPARTURE_ZONE_M = 50;
/** The server snaps a start to a road this far away at most. */
const MAX_DEPARTURE_GAP_M = 500;

type Deviation =
  | 'on_route'
  /** Within range of the line, but heading away from it. */
  | 'diverging'
  | 'off_route'
  /** Away from the line, but the fix is no evidence of a wrong turn. */
  | 'inconclusive';

export function isAligned(projection: Projection): boolean {
  return (
    projection.distanceM <= ALIGNED_DISTANCE_M &&
    projection.headingErrorDeg <= ALIGNED_HEADING_DEG
  );
}

/** Whether the driver may still be finding the way from a car park or driveway to the route. */
function isDeparting(tracking: Tracking, motion: Motion): boolean {
  const { hasJoined, progressM, departure } = tracking;
  if (motion.speedMps < LOW_SPEED_MPS) {
    return !hasJoined || progressM < DEPARTURE_ZONE_M;
  }
  return (
    !hasJoined &&
    departure !== null &&
    getDistanceM(departure.point, motion.fix.point) <
      Math.min(departure.gapM, MAX_DEPARTURE_GAP_M)
  );
}

export function classifyDeviation(
  tracking: Tracking,
  motion: Motion,
  { distanceM, headingErrorDeg, offsetM }: Projection,
): Deviation {
  const isReversed =
    headingErrorDeg >= REVERSED_HEADING_DEG &&
    tracking.progressM - offsetM + distanceM > REVERSED_DISTANCE_M;
  // An inaccurate fix that could be on the line keeps directions going, as between tall buildings.
  const toleranceM = Math.max(OFF_ROUTE_DISTANCE_M, motion.fix.accuracyM);
  if (distanceM <= toleranceM && !isReversed) {
    return distanceM > ALIGNED_DISTANCE_M &&
      headingErrorDeg > ALIGNED_HEADING_DEG
      ? 'diverging'
      : 'on_route';
  }
  const isEvidence =
    isMoving(motion) &&
    motion.fix.accuracyM <= MAX_COUNTED_ACCURACY_M &&
    !isDeparting(tracking, motion);
  return isEvidence ? 'off_route' : 'inconclusive';
}
