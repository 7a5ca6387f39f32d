import type { LocationFix } from '../../../platform/location/LocationProvider';
import { clamp } from '../../../shared/utils/clamp';
import { getBearingDeg, getDistanceM } from '../../../shared/utils/geo';
import type { DriveState, Motion } from './types';

const MIN_MOVING_SPEED_MPS = 1;
/** Below this, a phone's reported heading is unreliable. */
const MIN_HEADING_SPEED_MPS = 2;
const MAX_PLAUSIBLE_SPEED_MPS = 90;
const JUMP_TOLERANCE_M = 100;
/** A less accurate fix comes from a mast or Wi-Fi, and counts as no signal. */
const MAX_USABLE_ACCURACY_M = 100;
const OUTLIER_CONFIRMATION_COUNT = 3;
const DERIVED_VELOCITY_INTERVAL_S = 3;
const MAX_DERIVED_VELOCITY_INTERVAL_S = 15;
const MAX_ACCELERATION_MPS2 = 2;
const RECENT_SPEED_TIME_CONSTANT_S = 15;
/** A fix that is older than its predecessor by more than this shows that the clock was changed. */
const MAX_REORDERING_S = 5;

export function isMoving(motion: Motion | null): boolean {
  return motion !== null && motion.stationarySinceMs === null;
}

export function getReliableHeadingDeg({
  fix,
  speedMps,
}: Motion): number | null {
  return speedMps >= MIN_HEADING_SPEED_MPS ? fix.headingDeg : null;
}

export function getElapsedS(from: LocationFix, to: LocationFix): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

/** The distance since `previous`, by the speeds at both ends. */
export function estimateTravelM(
  previous: Motion | null,
  motion: Motion,
): number {
  return previous
    ? ((previous.speedMps + motion.speedMps) / 2) *
        getElapsedS(previous.fix, motion.fix)
    : 0;
}

function isReachable(from: LocationFix, to: LocationFix): boolean {
  const rangeM =
    MAX_PLAUSIBLE_SPEED_MPS * getElapsedS(from, to) + JUMP_TOLERANCE_M;
  return getDistanceM(from.point, to.point) <= rangeM;
}

function isUsable({ point, accuracyM }: LocationFix): boolean {
  return (
    Number.isFinite(point.lat + point.lng) && accuracyM <= MAX_USABLE_ACCURACY_M
  );
}

/** Fixes that arrive in a burst can share a timestamp, so that alone is not a repeat. */
function isRepeatedOrOlder(previous: LocationFix, fix: LocationFix): boolean {
  const elapsedS = getElapsedS(previous, fix);
  return (
    elapsedS < 0 ||
    (elapsedS === 0 && getDistanceM(previous.point, fix.point) === 0)
  );
}

function deriveVelocity(
  previous: Motion['derived'] | undefined,
  fix: LocationFix,
): Motion['derived'] {
  const stationary = { anchor: fix, speedMps: 0, headingDeg: null };
  if (!previous) {
    return stationary;
  }
  const { anchor } = previous;
  const elapsedS = getElapsedS(anchor, fix);
  if (elapsedS < DERIVED_VELOCITY_INTERVAL_S) {
    return previous;
  }
  const distanceM = getDistanceM(anchor.point, fix.point);
  const noiseM = anchor.accuracyM + fix.accuracyM;
  if (distanceM <= noiseM) {
    // Inaccurate fixes need longer to show movement, so the anchor stays until they should have.
    const hasStopped =
      previous.speedMps * elapsedS > 2 * noiseM ||
      elapsedS >= MAX_DERIVED_VELOCITY_INTERVAL_S;
    return hasStopped ? stationary : previous;
  }
  return {
    anchor: fix,
    speedMps: distanceM / elapsedS,
    headingDeg: getBearingDeg(anchor.point, fix.point),
  };
}

function getRecentSpeedMps(
  previous: Motion,
  fix: LocationFix,
  speedMps: number,
): number {
  const weight = Math.min(
    1,
    getElapsedS(previous.fix, fix) / RECENT_SPEED_TIME_CONSTANT_S,
  );
  return previous.recentSpeedMps * (1 - weight) + speedMps * weight;
}

function getAccelerationMps2(
  previous: Motion,
  fix: LocationFix,
  speedMps: number,
): number {
  // Fixes in a burst were measured about a second apart, whatever their timestamps.
  const elapsedS = Math.max(1, getElapsedS(previous.fix, fix));
  return clamp(
    (speedMps - previous.speedMps) / elapsedS,
    0,
    MAX_ACCELERATION_MPS2,
  );
}

function createMotion(
  previous: Motion | null,
  fix: LocationFix,
  timeMs: number,
): Motion {
  const derived = deriveVelocity(previous?.derived, fix);
  const speedMps = fix.speedMps ?? derived.speedMps;
  const isStationary = speedMps < MIN_MOVING_SPEED_MPS;
  return {
    fix,
    receivedAtMs: timeMs,
    speedMps,
    recentSpeedMps: previous
      ? getRecentSpeedMps(previous, fix, speedMps)
      : speedMps,
    accelerationMps2: previous
      ? getAccelerationMps2(previous, fix, speedMps)
      : 0,
    headingDeg: isStationary ? null : (fix.headingDeg ?? derived.headingDeg),
    stationarySinceMs: isStationary
      ? (previous?.stationarySinceMs ?? timeMs)
      : null,
    derived,
  };
}

type FixVerdict =
  | { isAccepted: false; outliers: DriveState['outliers'] }
  /** `previous` is null when the fix does not continue from an earlier one. */
  | { isAccepted: true; motion: Motion; previous: Motion | null };

/** Rejects repeated, inaccurate and impossible fixes. A run of outliers that agree replaces the track. */
export function filterFix(state: DriveState, fix: LocationFix): FixVerdict {
  const { motion, outliers, timeMs } = state;
  const acceptFix = (previous: Motion | null): FixVerdict => ({
    isAccepted: true,
    motion: createMotion(previous, fix, timeMs),
    previous,
  });
  if (!isUsable(fix)) {
    return { isAccepted: false, outliers };
  }
  if (!motion || getElapsedS(motion.fix, fix) < -MAX_REORDERING_S) {
    return acceptFix(null);
  }
  if (isRepeatedOrOlder(motion.fix, fix)) {
    return { isAccepted: false, outliers };
  }
  if (isReachable(motion.fix, fix)) {
    return acceptFix(motion);
  }
  const count =
    outliers && isReachable(outliers.fix, fix) ? outliers.count + 1 : 1;
  return count >= OUTLIER_CONFIRMATION_COUNT
    ? acceptFix(null)
    : { isAccepted: false, outliers: { fix, count } };
}
