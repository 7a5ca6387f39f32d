import { buildRoute, type Leg } from '../../../../dev/driveHarness/buildRoute';

const LEFT_TURN_OFFSET_M = 1000;

export const leftTurnRoute = buildRoute([
  { lengthM: LEFT_TURN_OFFSET_M, limitMph: 30, road_name: 'Mill Lane' },
  { direction: 'left', lengthM: 1000, limitMph: 30, road_name: 'Forest Road' },
]);

export const roundaboutRoute = buildRoute([
  { lengthM: 1000, limitMph: 30 },
  { maneuver: 'roundabout', lengthM: 1500, limitMph: 30, road_ref: 'A3020' },
]);

/** A 4 km square that ends where it starts. */
export const loopRoute = buildRoute([
  { lengthM: 1000 },
  { direction: 'right', lengthM: 1000 },
  { direction: 'right', lengthM: 1000 },
  { direction: 'right', lengthM: 1000 },
]);

export function buildMotorwayRoute(mainLineM: number, approachLimitMph = 50) {
  const motorway: Partial<Leg> = {
    isMotorway: true,
    limitMph: 70,
    road_ref: 'M25',
  };
  return buildRoute([
    { lengthM: 3000, limitMph: approachLimitMph },
    {
      ...motorway,
      maneuver: 'motorway_join',
      direction: 'slight_left',
      lengthM: 400,
    },
    {
      ...motorway,
      maneuver: 'merge',
      direction: 'slight_right',
      lengthM: mainLineM,
    },
    {
      ...motorway,
      maneuver: 'motorway_exit',
      direction: 'slight_left',
      junction_ref: '9',
      destinations: ['Leatherhead'],
      lengthM: 1500,
    },
    { maneuver: 'end_of_road', direction: 'left', lengthM: 1000, limitMph: 30 },
  ]);
}
