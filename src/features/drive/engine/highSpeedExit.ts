// A slip road can stay within 40 m of the main line for its whole length, and the route does not
// say where the main line goes. So the position cannot show which of them the vehicle is on.
import type { Step } from '../../../shared/api/types';
import { MPS_PER_MPH } from '../../../shared/utils/units';
import { getNextManeuver } from './selectors';
import type { DriveState, UnconfirmedExit } from './types';

/** By this distance, a vehicle on the main line has been found to be off the route. */
export const EXIT_CONFIRMATION_DISTANCE_M = 800;
/** Slower traffic need not brake on a slip road, so its speed is no evidence. */
const MIN_EXIT_SPEED_MPS = 45 * MPS_PER_MPH;
/** A slower driver can hold their speed for most of a slip road, and needs its guidance. */
const MIN_APPROACH_HOLD_SPEED_MPS = 55 * MPS_PER_MPH;
const CONFIRMING_SPEED_RATIO = 0.85;

export function isHighSpeedExit({ maneuver }: Step, speedMps: number): boolean {
  return (
    (maneuver === 'motorway_exit' || maneuver === 'slip_road') &&
    speedMps >= MIN_EXIT_SPEED_MPS
  );
}

/** Whether the junction prompt, which tells the driver to slow, waits for an exit to be confirmed. */
export function isApproachHeld({ tracking }: DriveState): boolean {
  return (
    (tracking.unconfirmedExit?.speedMps ?? 0) >= MIN_APPROACH_HOLD_SPEED_MPS
  );
}

function findPassedExit(
  before: DriveState,
  after: DriveState,
): UnconfirmedExit | null {
  const { step, startOffsetM } = getNextManeuver(before);
  const speedMps = before.motion?.speedMps ?? 0;
  return after.approach.maneuverIndex > before.approach.maneuverIndex &&
    isHighSpeedExit(step, speedMps)
    ? { offsetM: startOffsetM, speedMps }
    : null;
}

function isConfirmed(exit: UnconfirmedExit, state: DriveState): boolean {
  return (
    (state.motion?.speedMps ?? 0) < CONFIRMING_SPEED_RATIO * exit.speedMps ||
    state.tracking.progressM - exit.offsetM > EXIT_CONFIRMATION_DISTANCE_M
  );
}

/** `before` and `after` are the states on either side of one fix. */
export function trackExit(before: DriveState, after: DriveState): DriveState {
  const exit = findPassedExit(before, after) ?? after.tracking.unconfirmedExit;
  if (!exit) {
    return after;
  }
  const unconfirmedExit = isConfirmed(exit, after) ? null : exit;
  return { ...after, tracking: { ...after.tracking, unconfirmedExit } };
}
