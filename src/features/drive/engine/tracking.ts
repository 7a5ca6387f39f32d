import type { VehiclePose } from '../../../platform/map/MapView';
import { getDistanceM } from '../../../shared/utils/geo';
import { classifyDeviation, isAligned } from './classifyDeviation';
import { estimateTravelM, getReliableHeadingDeg, isMoving } from './motion';
import { filterProgress, MAX_STATIONARY_DRIFT_M } from './progress';
import { projectOntoRoute, type Projection } from './projectOntoRoute';
import {
  getHeadingAtOffset,
  getPointAtOffset,
  type RouteLine,
} from './routeLine';
import type { DriveState, Motion, Tracking } from './types';

const WINDOW_BEHIND_M = 30;
/** Far enough to go round the block, but not back to an earlier pass of the same road. */
const REJOIN_WINDOW_BEHIND_M = 1000;
const MIN_WINDOW_AHEAD_M = 60;
/** How much longer than a straight line the road between two fixes may be. */
const MAX_DETOUR_RATIO = 2;

export function createTracking(progressM: number): Tracking {
  return {
    progressM,
    hasJoined: false,
    departure: null,
    isJumpPending: false,
    isDiverging: false,
    offRouteFixCount: 0,
    unconfirmedExit: null,
    pose: null,
  };
}

/** A phone's first fix can be a cached one from elsewhere on the route, which the second reveals. */
export function isFirstFixContradicted(
  state: DriveState,
  previous: Motion | null,
  motion: Motion,
): boolean {
  const lastPoint = state.motion?.fix.point;
  return (
    lastPoint !== undefined &&
    lastPoint === state.tracking.departure?.point &&
    getDistanceM(lastPoint, motion.fix.point) >
      MAX_DETOUR_RATIO * estimateTravelM(previous, motion) +
        MAX_STATIONARY_DRIFT_M
  );
}

export function matchFix(
  line: RouteLine,
  motion: Motion,
  search: { progressM: number; travelM: number; isRejoining: boolean },
): Projection {
  const { point } = motion.fix;
  const { progressM, travelM, isRejoining } = search;
  const straightLineM = getDistanceM(getPointAtOffset(line, progressM), point);
  const aheadM =
    MIN_WINDOW_AHEAD_M + MAX_DETOUR_RATIO * Math.max(travelM, straightLineM);
  return projectOntoRoute(line, {
    point,
    headingDeg: getReliableHeadingDeg(motion),
    window: isRejoining
      ? {
          startOffsetM: progressM - REJOIN_WINDOW_BEHIND_M,
          endOffsetM: line.lengthM,
        }
      : {
          startOffsetM: progressM - WINDOW_BEHIND_M,
          endOffsetM: progressM + aheadM,
        },
    expectedOffsetM: progressM + travelM,
  });
}

function moveToOffset(
  line: RouteLine,
  tracking: Tracking,
  offsetM: number,
): Tracking {
  const progressM = Math.min(offsetM, line.lengthM);
  const isUnmoved = tracking.hasJoined && progressM === tracking.progressM;
  return {
    ...tracking,
    progressM,
    hasJoined: true,
    isJumpPending: false,
    isDiverging: false,
    offRouteFixCount: 0,
    pose: isUnmoved
      ? tracking.pose
      : {
          point: getPointAtOffset(line, progressM),
          headingDeg: getHeadingAtOffset(line, progressM),
        },
  };
}

/** A stationary vehicle keeps its pose, so that drift does not move or turn the map. */
function getUnmatchedPose(
  pose: VehiclePose | null,
  motion: Motion,
): VehiclePose {
  if (pose && !isMoving(motion)) {
    return pose;
  }
  return {
    point: motion.fix.point,
    headingDeg: motion.headingDeg ?? pose?.headingDeg ?? 0,
  };
}

/** Advances the progress, which never decreases unless the vehicle rejoins after leaving the route. */
export function trackFix(
  state: DriveState,
  previous: Motion | null,
  motion: Motion,
): Tracking {
  const { line } = state.route;
  const { progressM, hasJoined, offRouteFixCount } = state.tracking;
  const projection = matchFix(line, motion, {
    progressM,
    travelM: estimateTravelM(previous, motion),
    // While reroute requests fail, the vehicle may rejoin the old line anywhere ahead.
    isRejoining: state.rerouting.hasFailed,
  });
  const tracking = {
    ...state.tracking,
    departure: state.tracking.departure ?? {
      point: motion.fix.point,
      gapM: projection.distanceM,
      progressM,
    },
  };
  const unmatchedPose = getUnmatchedPose(tracking.pose, motion);

  if (state.rerouting.request) {
    return isMoving(motion) && isAligned(projection)
      ? moveToOffset(line, tracking, projection.offsetM)
      : { ...tracking, pose: unmatchedPose };
  }

  switch (classifyDeviation(tracking, motion, projection)) {
    case 'on_route': {
      const filtered = filterProgress(
        state,
        projection.offsetM,
        hasJoined ? previous : null,
        motion,
      );
      return {
        ...moveToOffset(line, tracking, filtered.progressM),
        isJumpPending: filtered.isJumpPending,
      };
    }
    case 'diverging':
      return { ...tracking, isDiverging: true, offRouteFixCount: 0 };
    case 'off_route':
      return {
        ...tracking,
        isDiverging: true,
        offRouteFixCount: offRouteFixCount + 1,
        // One stray fix does not move the vehicle off the road.
        pose: offRouteFixCount > 0 ? unmatchedPose : tracking.pose,
      };
    case 'inconclusive':
      return { ...tracking, isDiverging: true, pose: unmatchedPose };
  }
}
