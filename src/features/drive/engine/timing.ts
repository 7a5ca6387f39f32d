import type { Step } from '../../../shared/api/types';
import {
  METRES_PER_MILE,
  METRES_PER_YARD,
  MPS_PER_MPH,
} from '../../../shared/utils/units';
import { getSpeedLimitMph, type Maneuver } from './indexedRoute';
import { isMoving } from './motion';
import { getItem } from './routeLine';
import type { DriveState } from './types';

export const GPS_TIMEOUT_MS = 10_000;
/** No prompt starts when a direction is due sooner than this. */
export const PROMPT_CLEARANCE_S = 12;
/** The time allowed for an advance direction before the prompt that follows it. */
export const ADVANCE_LEAD_S = 8;
export const JOIN_PROMPT_DISTANCE_M = 800;
export const EXIT_PROMPT_DISTANCE_M = 1.5 * METRES_PER_MILE;
export const EXIT_PROMPT_EXPIRY_M = 0.5 * METRES_PER_MILE;

const MIN_LOOKAHEAD_SPEED_MPS = 5;
const TOWN_SPEED_MPH = 30;
const FINAL_LEAD_S = 6;
/** A lead of 5 s, and one tick. */
const MIN_FINAL_LEAD_S = 5.5;
const MIN_FINAL_DISTANCE_M = 50;
const EXIT_FINAL_DISTANCE_M = 300 * METRES_PER_YARD;
const EXIT_ADVANCE_DISTANCES_M = [METRES_PER_MILE, METRES_PER_MILE / 2];
const FAST_ROAD_MPH = 40;
const SLOW_ROAD_PROMPT_DISTANCE_M = 300;
const FAST_ROAD_PROMPT_DISTANCE_M = 500;
/** One second before the clearance ahead of the final direction would block the prompt. */
const JUNCTION_PROMPT_LEAD_S = FINAL_LEAD_S + PROMPT_CLEARANCE_S + 1;

export function getLookaheadSpeedMps({ motion }: DriveState): number {
  return Math.max(motion?.speedMps ?? 0, MIN_LOOKAHEAD_SPEED_MPS);
}

/** The speed that a driver who has just turned or set off is about to reach. */
export function getPlanningSpeedMps(state: DriveState): number {
  const limitMph =
    getSpeedLimitMph(state.route, state.tracking.progressM) ?? TOWN_SPEED_MPH;
  return Math.max(
    getLookaheadSpeedMps(state),
    Math.min(limitMph, TOWN_SPEED_MPH) * MPS_PER_MPH,
  );
}

export function getNextManeuver({ route, approach }: DriveState): Maneuver {
  return getItem(route.maneuvers, approach.maneuverIndex);
}

export function getPreviousManeuver({ route, approach }: DriveState): Maneuver {
  return getItem(route.maneuvers, approach.maneuverIndex - 1);
}

/**
 * The offset now, extrapolated from the last fix so that timing is finer than the fix interval.
 * It stops at the next manoeuvre: only a fix can show that the driver has made it.
 */
export function estimateOffsetM(state: DriveState): number {
  const { motion, tracking, timeMs } = state;
  if (!motion || !isMoving(motion) || tracking.isDiverging) {
    return tracking.progressM;
  }
  const elapsedMs = Math.min(timeMs - motion.receivedAtMs, GPS_TIMEOUT_MS);
  const { startOffsetM, endOffsetM } = getNextManeuver(state);
  const limitM = tracking.progressM < startOffsetM ? startOffsetM : endOffsetM;
  return Math.min(
    tracking.progressM + (motion.speedMps * elapsedMs) / 1000,
    Math.max(tracking.progressM, limitM),
  );
}

export function getManeuverDistanceM(state: DriveState): number {
  return getNextManeuver(state).startOffsetM - estimateOffsetM(state);
}

function getFinalDistanceM(step: Step, speedMps: number): number {
  return Math.max(
    step.maneuver === 'motorway_exit'
      ? EXIT_FINAL_DISTANCE_M
      : MIN_FINAL_DISTANCE_M,
    FINAL_LEAD_S * speedMps,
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
    getManeuverDistanceM(state) <= getJunctionPromptDistanceM(state) + leadM
  );
}
