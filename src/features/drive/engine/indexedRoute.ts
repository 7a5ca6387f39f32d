import type { Route, Step, StressEvent } from '../../../shared/api/types';
import { clamp } from '../../../shared/utils/clamp';
import { decodePolyline } from '../../../shared/utils/polyline';
import { getItem } from '../../../shared/utils/getItem';
import {
  createRouteLine,
  findIndexAtOffset,
  getVertexOffsetM,
  type RouteLine,
} from './routeLine';

export interface OffsetRange {
  startOffsetM: number;
  endOffsetM: number;
}

/** The range covers the manoeuvre itself, so it has a length only at a roundabout. */
export interface Maneuver extends OffsetRange {
  step: Step;
  hasStressEvent: boolean;
  /** Where the slip road onto a motorway starts, if this manoeuvre takes one. */
  motorwayJoinOffsetM: number | null;
  /** The travel time from this manoeuvre to the destination. */
  remainingDurationS: number;
}

/** A route with every position converted to an offset, so that no fix scans the whole of it. */
export interface IndexedRoute {
  source: Route;
  line: RouteLine;
  /** Parallel to `source.steps`. */
  maneuvers: readonly Maneuver[];
  motorways: readonly OffsetRange[];
  speedLimits: readonly (OffsetRange & { limitMph: number })[];
  stressEvents: readonly { startOffsetM: number; event: StressEvent }[];
}

/** How far from a manoeuvre a stress event or a slip road can be and still belong to it. */
const ASSOCIATION_DISTANCE_M = 25;

function isAssociated(range: OffsetRange, offsetM: number): boolean {
  return (
    offsetM >= range.startOffsetM - ASSOCIATION_DISTANCE_M &&
    offsetM <= range.endOffsetM + ASSOCIATION_DISTANCE_M
  );
}

export function indexRoute(source: Route): IndexedRoute {
  const line = createRouteLine(decodePolyline(source.polyline));
  const convertRange = (range: { start_idx: number; end_idx: number }) => ({
    startOffsetM: getVertexOffsetM(line, range.start_idx),
    endOffsetM: getVertexOffsetM(line, range.end_idx),
  });
  const motorways = source.motorway_segments.map(convertRange);
  const stressEvents = source.stress_events.map(event => ({
    startOffsetM: getVertexOffsetM(line, event.polyline_idx),
    event,
  }));

  let remainingDurationS = source.steps.reduce(
    (total, step) => total + step.duration_s,
    0,
  );
  const maneuvers = source.steps.map(step => {
    const range = convertRange({
      start_idx: step.start_idx,
      end_idx: step.roundabout?.exit_idx ?? step.start_idx,
    });
    // A route that starts on a motorway does not join it.
    const joinedMotorway = motorways.find(
      ({ startOffsetM }) =>
        startOffsetM > 0 && isAssociated(range, startOffsetM),
    );
    const maneuver = {
      ...range,
      step,
      hasStressEvent: stressEvents.some(({ startOffsetM }) =>
        isAssociated(range, startOffsetM),
      ),
      motorwayJoinOffsetM: joinedMotorway?.startOffsetM ?? null,
      remainingDurationS,
    };
    remainingDurationS -= step.duration_s;
    return maneuver;
  });

  return {
    source,
    line,
    maneuvers,
    motorways,
    speedLimits: source.speed_limits.map(limit => ({
      ...convertRange(limit),
      limitMph: limit.limit_mph,
    })),
    stressEvents,
  };
}

export function findRangeAtOffset<Range extends OffsetRange>(
  ranges: readonly Range[],
  offsetM: number,
): Range | null {
  const range = ranges[findIndexAtOffset(ranges, offsetM)];
  return range && offsetM < range.endOffsetM ? range : null;
}

export function findItemAfterOffset<Item extends { startOffsetM: number }>(
  items: readonly Item[],
  offsetM: number,
): Item | null {
  return items[findIndexAtOffset(items, offsetM) + 1] ?? null;
}

export function getSpeedLimitMph(
  route: IndexedRoute,
  offsetM: number,
): number | null {
  return findRangeAtOffset(route.speedLimits, offsetM)?.limitMph ?? null;
}

export function getRemainingDurationS(
  route: IndexedRoute,
  offsetM: number,
): number {
  const index = Math.max(0, findIndexAtOffset(route.maneuvers, offsetM));
  const { startOffsetM, remainingDurationS, step } = getItem(
    route.maneuvers,
    index,
  );
  const fraction = (offsetM - startOffsetM) / Math.max(1, step.distance_m);
  return remainingDurationS - step.duration_s * clamp(fraction, 0, 1);
}
