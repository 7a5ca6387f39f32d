import {
  getBearingDeg,
  getBearingDifferenceDeg,
  getDistanceM,
  RADIANS_PER_DEGREE,
} from '../../../shared/utils/geo';
import { getPointAtOffset } from './routeLine';
import { getPreviousManeuver } from './selectors';
import type { DriveState } from './types';

const MAIN_LINE_CHORD_M = 100;
/** More than the width of a carriageway plus the noise of a fix. */
const MIN_SEPARATION_M = 30;
const MAX_SLOWED_SPEED_RATIO = 0.8;

/**
 * A slip road runs beside the main line at first, so a driver who missed the exit still matches it.
 * The evidence of taking it is slowing down, or moving aside from the main line's direction.
 */
export function hasLeftMainLine(state: DriveState): boolean {
  const { motion, route } = state;
  if (!motion) {
    return false;
  }
  const { startOffsetM } = getPreviousManeuver(state);
  const exitPoint = getPointAtOffset(route.line, startOffsetM);
  const mainLineBearingDeg = getBearingDeg(
    getPointAtOffset(route.line, startOffsetM - MAIN_LINE_CHORD_M),
    exitPoint,
  );
  const angleDeg = getBearingDifferenceDeg(
    mainLineBearingDeg,
    getBearingDeg(exitPoint, motion.fix.point),
  );
  const separationM =
    getDistanceM(exitPoint, motion.fix.point) *
    Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return (
    separationM >= MIN_SEPARATION_M ||
    motion.speedMps < MAX_SLOWED_SPEED_RATIO * motion.recentSpeedMps
  );
}
