import { act, screen } from '@testing-library/react-native';
import { FakeMapView } from '../../dev/fakes/FakeMapView';
import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import type { MapViewProps } from '../../src/platform/map/MapView';
import type { Route, Step, StressEvent } from '../../src/shared/api/types';
import { translatePoint } from '../../dev/utils/translatePoint';
import { encodePolyline } from '../../src/shared/utils/polyline';

export const ORIGIN = { lat: 50.69, lng: -1.31 };
const LEG_LENGTH_M = 2000;
const CORNER = translatePoint(ORIGIN, 0, LEG_LENGTH_M);

export function buildStep(fields: Partial<Step> = {}): Step {
  return {
    maneuver: 'turn',
    direction: 'right',
    location: CORNER,
    start_idx: 1,
    distance_m: LEG_LENGTH_M,
    duration_s: 270,
    road_class: 'residential',
    road_name: 'Forest Road',
    road_ref: null,
    junction_ref: null,
    destinations: [],
    arm_count: 3,
    roundabout: null,
    lanes: [],
    ...fields,
  };
}

export function buildStressEvents(...types: StressEvent['type'][]) {
  return types.map(type => ({
    type,
    location: CORNER,
    polyline_idx: 1,
    road_name: null,
  }));
}

/** 2 km north from `ORIGIN`, then a right turn. Each `endBearingDeg` gives a different line. */
export function buildRoute(
  fields: Partial<Route> = {},
  endBearingDeg = 90,
): Route {
  const end = translatePoint(CORNER, endBearingDeg, LEG_LENGTH_M);
  return {
    polyline: encodePolyline([ORIGIN, CORNER, end]),
    distance_m: 2 * LEG_LENGTH_M,
    duration_s: 540,
    eta: '2027-06-14T09:09:00Z',
    steps: [
      buildStep({
        maneuver: 'depart',
        location: ORIGIN,
        start_idx: 0,
        road_name: 'Elm Grove',
      }),
      buildStep(),
      buildStep({
        maneuver: 'arrive',
        direction: 'straight',
        location: end,
        start_idx: 2,
        distance_m: 0,
        duration_s: 0,
      }),
    ],
    motorway_segments: [],
    motorway_m: 0,
    junction_count: 1,
    roundabout_count: 0,
    speed_limits: [],
    stress_events: [],
    is_peak_period: false,
    ...fields,
  };
}

/** Moves the clock on a second, then reports a fix `offsetM` north of `ORIGIN`. */
export function emitFix(platform: FakePlatform, offsetM = 0, speedMps = 0) {
  return act(async () => {
    await platform.clock.advance(1000);
    platform.locationProvider.emit({
      point: translatePoint(ORIGIN, 0, offsetM),
      accuracyM: 5,
      speedMps,
      headingDeg: 0,
      timestampMs: platform.clock.getTimeMs(),
    });
  });
}

/** The map of the screen on top of the stack. */
export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1)!.props as MapViewProps;
}
