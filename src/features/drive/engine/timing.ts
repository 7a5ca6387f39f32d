import type { Step } from '../../../shared/api/types';
import {
  METERS_PER_MILE,
  METERS_PER_YARD,
  MPS_PER_MPH,
} from '../../../shared/utils/units';
import { isApproachHeld } from './highSpeedExit';
import { getSpeedLimitMph } from './indexedRoute';
import { isMoving } from './motion';
import {
  getLookaheadSpeedMps,
  getManeuverDistanceM,
  getNextManeuver,
} from './selectors';
import type { DriveState } from './types';

/** No prompt starts when a direction is due sooner than this. */
export const PROMPT_CLEARANCE_S = 12;
/** The time allowed for an advance direction before the prompt that follows it. */
export const ADVANCE_LEAD_S = 8;
export const JOIN_PROMPT_DISTANCE_M = 800;
export const EXIT_PROMPT_DISTANCE_M = 1.5 * METERS_PER_MILE;
export const EXIT_PROMPT_EXPIRY_M = 0.5 * METERS_PER_MILE;

const FINAL_LEAD_S = 6;
/** A lead of 5 s, and one tick. */
const MIN_FINAL_LEAD_S = 5.5;
const MIN_FINAL_DISTANCE_M = 50;
/** What an acceleration of 2 m/s² adds to the travel in FINAL_LEAD_S. */
const ACCELERATION_MARGIN_M = 36;
const EXIT_FINAL_DISTANCE_M = 300 * METERS_PER_YARD;
const EXIT_ADVANCE_DISTANCES_M = [METERS_PER_MILE, METERS_PER_MILE / 2];
const FAST_ROAD_MPH = 40;
const SLOW_ROAD_PROMPT_DISTANCE_M = 300;
const FAST_ROAD_PROMPT_DISTANCE_M = 500;
/** One second before the clearance ahead of the final direction would block the prompt. */
const JUNCTION_PROMPT_LEAD_S = FINAL_LEAD_S + PROMPT_CLEARANCE_S + 1;

function getFinalDistanceM(step: Step, speedMps: number): number {
  return Math.max(
    step.maneuver === 'motorway_exit'
      ? EXIT_FINAL_DISTANCE_M
      : MIN_FINAL_DISTANCE_M,
    FINAL_LEAD_S * speedMps +
      (requiresBraking(step) ? 0 : ACCELERATION_MARGIN_M),
  );
}

export function getTimeToFinalS(state: DriveState, speedMps: number): number {
  const finalDistanceM = getFinalDistanceM(
    getNextManeuver(state).step,
    speedMps,
  );
  return (getManeuverDistanceM(state) - finalDistanceM) / speedMps;
}

/** Whether a driver who is speeding up needs the final direction before the current speed says so. */
export function isFinalDueByAcceleration(state: DriveState): boolean {
  const { speedMps = 0, accelerationMps2 = 0 } = state.motion ?? {};
  const meanSpeedMps = speedMps + (accelerationMps2 * MIN_FINAL_LEAD_S) / 2;
  return getManeuverDistanceM(state) <= meanSpeedMps * MIN_FINAL_LEAD_S;
}

function getJunctionPromptDistanceM(state: DriveState): number {
  const roadSpeedMph =
    getSpeedLimitMph(state.route, state.tracking.progressM) ??
    Math.round((state.motion?.recentSpeedMps ?? 0) / MPS_PER_MPH);
  return Math.max(
    roadSpeedMph < FAST_ROAD_MPH
      ? SLOW_ROAD_PROMPT_DISTANCE_M
      : FAST_ROAD_PROMPT_DISTANCE_M,
    JUNCTION_PROMPT_LEAD_S * getLookaheadSpeedMps(state),
  );
}

/** The distances from the next manoeuvre at which advance directions start, farthest first. */
export function getAdvanceDistancesM(state: DriveState): number[] {
  const { step, startOffsetM, motorwayJoinOffsetM } = getNextManeuver(state);
  const leadM = ADVANCE_LEAD_S * getLookaheadSpeedMps(state);
  if (step.maneuver === 'motorway_exit') {
    return EXIT_ADVANCE_DISTANCES_M;
  }
  const junctionAdvanceM = getJunctionPromptDistanceM(state) + leadM;
  if (motorwayJoinOffsetM === null) {
    return [junctionAdvanceM];
  }
  const joinAdvanceM =
    JOIN_PROMPT_DISTANCE_M - (motorwayJoinOffsetM - startOffsetM) + leadM;
  return [Math.max(joinAdvanceM, junctionAdvanceM)];
}

/** Whether the driver slows for `step` and picks a gap, so that a junction prompt applies. */
export function isJunction({ maneuver, direction }: Step): boolean {
  switch (maneuver) {
    case 'turn':
    case 'end_of_road':
    case 'roundabout':
    case 'mini_roundabout':
    case 'u_turn':
      return true;
    case 'motorway_join':
      return direction !== 'straight' && !direction.startsWith('slight');
    default:
      return false;
  }
}

/** Before any other manoeuvre, such as a fork or a merge, the driver may speed up at any moment. */
function requiresBraking(step: Step): boolean {
  return isJunction(step) || step.maneuver === 'arrive';
}

/** Whether the junction prompt's own conditions hold, now or within `leadS`, whatever else is due. */
export function isJunctionPromptTriggered(
  state: DriveState,
  leadS = 0,
): boolean {
  const leadM = leadS * getLookaheadSpeedMps(state);
  return (
    isJunction(getNextManeuver(state).step) &&
    state.coaching.promptedManeuverIndex < state.approach.maneuverIndex &&
    // Prompts to slow down make no sense to a driver who is standing still.
    isMoving(state.motion) &&
    !isApproachHeld(state) &&
    getManeuverDistanceM(state) <= getJunctionPromptDistanceM(state) + leadM
  );
}
