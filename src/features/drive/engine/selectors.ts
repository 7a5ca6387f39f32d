import { getItem } from '../../../shared/utils/getItem';
import { MPS_PER_MPH } from '../../../shared/utils/units';
import { GPS_TIMEOUT_MS } from './gpsSignal';
import { getSpeedLimitMph, type Maneuver } from './indexedRoute';
import { isMoving } from './motion';
import type { DriveState } from './types';

const MIN_LOOKAHEAD_SPEED_MPS = 5;
const TOWN_SPEED_MPH = 30;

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

export function getRemainingDistanceM({ route, tracking }: DriveState): number {
  return route.line.lengthM - tracking.progressM;
}
