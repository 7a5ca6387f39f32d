import type {
  Point,
  Route,
  Step,
  StressEvent,
} from '../../src/shared/api/types';
import { translatePoint } from '../utils/translatePoint';
import { encodePolyline } from '../../src/shared/utils/polyline';
import { getItem } from '../../src/shared/utils/getItem';
import { MPS_PER_MPH } from '../../src/shared/utils/units';

export const ROUTE_ORIGIN: Point = { lat: 52, lng: -1 };

const POINT_SPACING_M = 25;
const ROUNDABOUT_PATH_M = 40;

const TURN_ANGLES_DEG: Record<Step['direction'], number> = {
  straight: 0,
  slight_left: -20,
  left: -90,
  sharp_left: -130,
  slight_right: 20,
  right: 90,
  sharp_right: 130,
  u_turn: 180,
};

/** A manoeuvre and the straight road after it. The first leg is the departure, heading north. */
export interface Leg extends Partial<Step> {
  lengthM: number;
  limitMph?: number;
  isMotorway?: boolean;
  stressEventType?: StressEvent['type'];
  /** Clockwise. The default is typical of `direction`. */
  angleDeg?: number;
  /** The distance round the ring of a roundabout. */
  ringLengthM?: number;
}

export function buildStep(overrides: Partial<Step> = {}): Step {
  return {
    maneuver: 'turn',
    direction: 'straight',
    location: ROUTE_ORIGIN,
    start_idx: 0,
    distance_m: 0,
    duration_s: 0,
    road_class: 'residential',
    road_name: null,
    road_ref: null,
    junction_ref: null,
    destinations: [],
    arm_count: 3,
    roundabout: null,
    lanes: [],
    ...overrides,
  };
}

/** Builds a route as the server would return it. */
export function buildRoute(
  legs: readonly Leg[],
  origin = ROUTE_ORIGIN,
  initialBearingDeg = 0,
): Route {
  const points = [origin];
  const route: Route = {
    polyline: '',
    distance_m: 0,
    duration_s: 0,
    eta: '2027-06-15T09:00:00Z',
    steps: [],
    motorway_segments: [],
    motorway_m: 0,
    junction_count: legs.length - 1,
    roundabout_count: 0,
    speed_limits: [],
    stress_events: [],
    is_peak_period: false,
  };
  const getLastIndex = () => points.length - 1;
  let bearingDeg = initialBearingDeg;

  function extendLine(lengthM: number): void {
    const count = Math.ceil(lengthM / POINT_SPACING_M);
    for (let index = 0; index < count; index++) {
      const last = getItem(points, getLastIndex());
      points.push(translatePoint(last, bearingDeg, lengthM / count));
    }
  }

  function addMotorway(startIndex: number): void {
    const previous = route.motorway_segments.at(-1);
    if (previous?.end_idx === startIndex) {
      previous.end_idx = getLastIndex();
    } else {
      route.motorway_segments.push({
        start_idx: startIndex,
        end_idx: getLastIndex(),
      });
    }
  }

  for (const leg of legs) {
    const {
      lengthM,
      limitMph,
      isMotorway,
      stressEventType,
      angleDeg = TURN_ANGLES_DEG[leg.direction ?? 'straight'],
      ringLengthM = leg.maneuver === 'roundabout' ? ROUNDABOUT_PATH_M : 0,
      ...fields
    } = leg;
    const startIndex = getLastIndex();
    const location = getItem(points, startIndex);
    bearingDeg += angleDeg / 2;
    extendLine(ringLengthM);
    const exitIndex = getLastIndex();
    bearingDeg += angleDeg / 2;
    extendLine(lengthM);

    const distanceM = lengthM + ringLengthM;
    const step = buildStep({
      maneuver: startIndex === 0 ? 'depart' : 'turn',
      location,
      start_idx: startIndex,
      distance_m: Math.round(distanceM),
      duration_s: Math.round(distanceM / ((limitMph ?? 30) * MPS_PER_MPH)),
      road_class: isMotorway ? 'motorway' : 'residential',
      roundabout: leg.maneuver?.endsWith('roundabout')
        ? {
            exit_number: 2 + Math.sign(angleDeg),
            exit_angle_deg: 180 + angleDeg,
            exit_idx: exitIndex,
          }
        : null,
      ...fields,
    });
    route.steps.push(step);
    route.distance_m += step.distance_m;
    route.duration_s += step.duration_s;
    if (limitMph) {
      route.speed_limits.push({
        start_idx: startIndex,
        end_idx: getLastIndex(),
        limit_mph: limitMph,
      });
    }
    if (isMotorway) {
      addMotorway(exitIndex);
      route.motorway_m += lengthM;
    }
    if (stressEventType) {
      route.stress_events.push({
        type: stressEventType,
        location,
        polyline_idx: startIndex,
        road_name: null,
      });
    }
  }

  route.steps.push(
    buildStep({
      maneuver: 'arrive',
      location: getItem(points, getLastIndex()),
      start_idx: getLastIndex(),
    }),
  );
  return { ...route, polyline: encodePolyline(points) };
}
