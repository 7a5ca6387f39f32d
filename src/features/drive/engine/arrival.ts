import { getDistanceM } from '../../../shared/utils/geo';
import { getItem } from '../../../shared/utils/getItem';
import { PASSED_MARGIN_M } from './approach';
import { queuePrompt } from './promptQueue';
import { getRemainingDistanceM } from './selectors';
import type { DriveState } from './types';

const ARRIVAL_DISTANCE_M = 20;
/** Limits the rules below to the end of the route, so that a loop does not arrive at its start. */
const FINAL_APPROACH_M = 150;
const PARKING_AREA_RADIUS_M = 75;
const PARKED_RADIUS_M = 35;
const PARKED_DURATION_MS = 15_000;
/** Before the last step, a short stop is more likely to be a wait at the last junction. */
const EARLY_PARKED_DURATION_MS = 60_000;
/** The progress of a vehicle at the end of the line can lag by this much, and stays so once it stops. */
const POSITION_TOLERANCE_M = 8;

function isNearDestination(state: DriveState, radiusM: number): boolean {
  return (
    state.motion !== null &&
    getRemainingDistanceM(state) <= FINAL_APPROACH_M &&
    getDistanceM(state.motion.fix.point, state.destination) <= radiusM
  );
}

/** Leaving the line here is a search for a parking space, not a wrong turn. */
export function isInParkingArea(state: DriveState): boolean {
  return isNearDestination(state, PARKING_AREA_RADIUS_M);
}

/** A destination can lie on a roundabout, whose exit the driver then never passes. */
function isAfterLastManeuver({
  route,
  approach,
  tracking,
}: DriveState): boolean {
  const lastIndex = route.maneuvers.length - 1;
  const { startOffsetM } = getItem(route.maneuvers, lastIndex - 1);
  return (
    approach.maneuverIndex === lastIndex ||
    tracking.progressM > startOffsetM + PASSED_MARGIN_M
  );
}

function hasReachedDestination(state: DriveState): boolean {
  const stationarySinceMs = state.motion?.stationarySinceMs ?? state.timeMs;
  const isOnLastStep = isAfterLastManeuver(state);
  const remainingM = getRemainingDistanceM(state);
  const mayBeWaitingAtJunction =
    !isOnLastStep && remainingM > POSITION_TOLERANCE_M;
  const isParked =
    state.timeMs - stationarySinceMs >=
    (mayBeWaitingAtJunction ? EARLY_PARKED_DURATION_MS : PARKED_DURATION_MS);
  // Off the line, the progress is frozen and says nothing about where the vehicle is.
  if (state.tracking.isDiverging) {
    return isParked && isInParkingArea(state);
  }
  return isParked
    ? remainingM <= PARKED_RADIUS_M || isNearDestination(state, PARKED_RADIUS_M)
    : isOnLastStep && remainingM <= ARRIVAL_DISTANCE_M;
}

export function detectArrival(state: DriveState): DriveState {
  if (state.tracking.unconfirmedExit || !hasReachedDestination(state)) {
    return state;
  }
  const arrived: DriveState = {
    ...state,
    hasArrived: true,
    pendingDirection: { kind: 'arrived' },
    rerouting: { ...state.rerouting, request: null, hasFailed: false },
    coaching: { ...state.coaching, queuedPrompts: [] },
  };
  return queuePrompt(arrived, 'arrival');
}
