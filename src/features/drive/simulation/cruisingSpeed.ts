import { getItem } from '../../../shared/utils/getItem';
import { MPS_PER_MPH } from '../../../shared/utils/units';
import type { Step } from '../../../shared/api/types';
import { getSpeedLimitMph, type IndexedRoute } from '../engine/indexedRoute';
import { findIndexAtOffset } from '../engine/routeLine';

const BRAKING_MPS2 = 1.2;
const JUNCTION_SPEED_MPS = 5;
const ROUNDABOUT_SPEED_MPS = 7;

const UNMAPPED_SPEEDS_MPH: Record<Step['road_class'], number> = {
  motorway: 65,
  trunk: 50,
  primary: 40,
  secondary: 35,
  tertiary: 30,
  unclassified: 25,
  residential: 20,
  service: 12,
};

const MANEUVER_SPEEDS_MPS: Partial<Record<Step['maneuver'], number>> = {
  turn: JUNCTION_SPEED_MPS,
  end_of_road: JUNCTION_SPEED_MPS,
  mini_roundabout: JUNCTION_SPEED_MPS,
  u_turn: JUNCTION_SPEED_MPS,
  arrive: JUNCTION_SPEED_MPS,
  roundabout: ROUNDABOUT_SPEED_MPS,
};

/** The speed of a careful driver at `offsetM`: the road's limit, less when a junction is near. */
export function getCruisingSpeedMps(
  route: IndexedRoute,
  offsetM: number,
): number {
  const index = Math.max(0, findIndexAtOffset(route.maneuvers, offsetM));
  const current = getItem(route.maneuvers, index);
  if (offsetM < current.endOffsetM) {
    return ROUNDABOUT_SPEED_MPS;
  }
  const roadSpeedMps =
    (getSpeedLimitMph(route, offsetM) ??
      UNMAPPED_SPEEDS_MPH[current.step.road_class]) * MPS_PER_MPH;
  const next = route.maneuvers[index + 1];
  const maneuverSpeedMps = next && MANEUVER_SPEEDS_MPS[next.step.maneuver];
  if (!next || !maneuverSpeedMps) {
    return roadSpeedMps;
  }
  const brakingSpeedMps = Math.sqrt(
    maneuverSpeedMps ** 2 + 2 * BRAKING_MPS2 * (next.startOffsetM - offsetM),
  );
  return Math.min(roadSpeedMps, brakingSpeedMps);
}
