import { getDistanceM } from '../../../shared/utils/geo';
import { findRangeAtOffset } from './indexedRoute';
import { estimateTravelM, isMoving } from './motion';
import type { DriveState, DriveTotals, Motion, Tracking } from './types';

/** Driving past the start of a slip road does not count as a stretch of motorway. */
const MIN_MOTORWAY_SEGMENT_M = 300;
const MAX_PROGRESS_RATIO = 1.5;
const PROGRESS_TOLERANCE_M = 50;

export const EMPTY_TOTALS: DriveTotals = {
  distanceM: 0,
  motorwayM: 0,
  motorwaySegmentCount: 0,
  currentMotorwayM: 0,
  rerouteCount: 0,
  promptCount: 0,
};

function isMatched(tracking: Tracking): boolean {
  return tracking.hasJoined && !tracking.isDiverging;
}

/** Progress along the line is free of noise, but must not include a part that was skipped. */
function measureDrivenM(
  before: Tracking,
  after: Tracking,
  previous: Motion,
  motion: Motion,
): number {
  const displacementM = getDistanceM(previous.fix.point, motion.fix.point);
  const travelM = estimateTravelM(previous, motion);
  const progressM = after.progressM - before.progressM;
  const maxProgressM =
    Math.max(displacementM, travelM) * MAX_PROGRESS_RATIO +
    PROGRESS_TOLERANCE_M;
  if (isMatched(before) && isMatched(after) && progressM <= maxProgressM) {
    return progressM;
  }
  return isMoving(motion) ? Math.min(displacementM, travelM) : 0;
}

export function isOnMotorway({ route, tracking }: DriveState): boolean {
  return findRangeAtOffset(route.motorways, tracking.progressM) !== null;
}

/** `before` and `after` are the states on either side of one fix. */
export function addDrivenDistance(
  before: DriveState,
  after: DriveState,
  previous: Motion | null,
): DriveTotals {
  const { totals, motion } = after;
  if (!previous || !motion) {
    return totals;
  }
  const drivenM = measureDrivenM(
    before.tracking,
    after.tracking,
    previous,
    motion,
  );
  const distanceM = totals.distanceM + drivenM;
  if (!isOnMotorway(after)) {
    return { ...totals, distanceM, currentMotorwayM: 0 };
  }
  const motorwayDrivenM = after.rerouting.request ? 0 : drivenM;
  const currentMotorwayM = totals.currentMotorwayM + motorwayDrivenM;
  const isNewSegment =
    totals.currentMotorwayM < MIN_MOTORWAY_SEGMENT_M &&
    currentMotorwayM >= MIN_MOTORWAY_SEGMENT_M;
  const creditedM = isNewSegment ? currentMotorwayM : motorwayDrivenM;
  return {
    ...totals,
    distanceM,
    currentMotorwayM,
    motorwayM:
      totals.motorwayM +
      (currentMotorwayM >= MIN_MOTORWAY_SEGMENT_M ? creditedM : 0),
    motorwaySegmentCount: totals.motorwaySegmentCount + Number(isNewSegment),
  };
}
