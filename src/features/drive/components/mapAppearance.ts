import { getPosition } from 'suncalc';
import type { Point } from '../../../shared/api/types';
import type { MapTheme } from '../../../shared/constants/theme';

const STANDSTILL_ZOOM = 18.25;
const MOTORWAY_ZOOM = 15.5;
const MOTORWAY_SPEED_MPH = 70;
/** Coarse enough that the map does not pulse with every mile per hour. */
const ZOOM_INCREMENT = 0.25;
/** A short screen has less map between the vehicle and the panels. */
const COMPACT_ZOOM_OFFSET = -0.75;

/** Wide enough to show a route that starts beside or behind the vehicle, as from a car park. */
export const JOINING_ZOOM = 16;

/** Zooms out with speed, so that the map shows a similar time ahead. */
export function getFollowZoom(speedMph: number, isCompact = false): number {
  const fraction = Math.min(speedMph / MOTORWAY_SPEED_MPH, 1);
  const zoom = STANDSTILL_ZOOM + (MOTORWAY_ZOOM - STANDSTILL_ZOOM) * fraction;
  const roundedZoom = Math.round(zoom / ZOOM_INCREMENT) * ZOOM_INCREMENT;
  return isCompact ? roundedZoom + COMPACT_ZOOM_OFFSET : roundedZoom;
}

export function getMapTheme(timeMs: number, { lat, lng }: Point): MapTheme {
  return getPosition(new Date(timeMs), lat, lng).altitude > 0 ? 'day' : 'night';
}
