import type { IndexedRoute } from '../engine/indexedRoute';
import { findIndexAtOffset } from '../engine/routeLine';
import { getCruisingSpeedMps } from './cruisingSpeed';

/** Enough for the advance direction, the prompt and the final direction. */
const APPROACH_DURATION_S = 30;
const MIN_APPROACH_M = 120;
/** Where the road's own speed applies, before any braking for the junction. */
const CRUISING_SAMPLE_M = 300;
const MANEUVER_CLEARANCE_M = 15;
/** Just after a skip, "previous" means the stress event before this one. */
const MIN_REWIND_M = 60;

/** For each stress event, where a simulation starts so that the whole approach is heard. */
export function listApproachOffsetsM(route: IndexedRoute): number[] {
  return route.stressEvents.map(({ startOffsetM }) => {
    const speedMps = getCruisingSpeedMps(
      route,
      Math.max(0, startOffsetM - CRUISING_SAMPLE_M),
    );
    const latestM = startOffsetM - MIN_APPROACH_M;
    const earlierManeuver =
      route.maneuvers[findIndexAtOffset(route.maneuvers, latestM)];
    const offsetM = Math.max(
      startOffsetM - APPROACH_DURATION_S * speedMps,
      (earlierManeuver?.endOffsetM ?? 0) + MANEUVER_CLEARANCE_M,
    );
    return Math.max(0, Math.min(offsetM, latestM));
  });
}

export function findSkipOffsetM(
  approachOffsetsM: readonly number[],
  progressM: number,
  target: 'previous' | 'next',
): number | undefined {
  return target === 'next'
    ? approachOffsetsM.find(offsetM => offsetM > progressM + 1)
    : approachOffsetsM
        .filter(offsetM => offsetM < progressM - MIN_REWIND_M)
        .pop();
}
