import { METERS_PER_MILE } from '../../../shared/utils/units';
import {
  findItemAfterOffset,
  type IndexedRoute,
  type Maneuver,
} from '../engine/indexedRoute';
import { getNextManeuver } from '../engine/selectors';
import type { DriveState } from '../engine/types';
import type { AheadChip, TimelineItem } from './DriveView';

const MAX_CHIP_COUNT = 2;
const STRESS_EVENT_CHIP_DISTANCE_M = 500;
const MOTORWAY_CHIP_DISTANCE_M = METERS_PER_MILE;
const QUIET_CHIP_DISTANCE_M = 800;
/** As a fraction of the timeline's height, which is what one icon needs. */
const MIN_TIMELINE_SPACING = 0.16;

function isLandmark({ step, hasStressEvent, motorwayJoinOffsetM }: Maneuver) {
  return (
    hasStressEvent ||
    motorwayJoinOffsetM !== null ||
    step.maneuver === 'roundabout' ||
    step.maneuver === 'motorway_exit'
  );
}

/** Where two landmarks would overlap, a stress event wins, then the earlier one. */
export function listTimelineItems(route: IndexedRoute): TimelineItem[] {
  const candidates = route.maneuvers
    .slice(1, -1)
    .filter(isLandmark)
    .map(({ step, startOffsetM, hasStressEvent }) => ({
      id: `${step.maneuver}:${step.start_idx}`,
      routeFraction: startOffsetM / route.line.lengthM,
      step,
      hasStressEvent,
    }))
    .sort(
      (first, second) =>
        Number(second.hasStressEvent) - Number(first.hasStressEvent),
    );
  const items: TimelineItem[] = [];
  for (const candidate of candidates) {
    const isClear = [1, ...items.map(item => item.routeFraction)].every(
      fraction =>
        Math.abs(fraction - candidate.routeFraction) >= MIN_TIMELINE_SPACING,
    );
    if (isClear) {
      items.push(candidate);
    }
  }
  return items.sort(
    (first, second) => first.routeFraction - second.routeFraction,
  );
}

function countQuietMiles(state: DriveState): number {
  const { route, approach, tracking } = state;
  const { startOffsetM, endOffsetM, step } = getNextManeuver(state);
  const following = route.maneuvers[approach.maneuverIndex + 1];
  if (
    !following ||
    step.road_class === 'motorway' ||
    startOffsetM - tracking.progressM > QUIET_CHIP_DISTANCE_M
  ) {
    return 0;
  }
  const stressEvent = findItemAfterOffset(route.stressEvents, endOffsetM);
  const endM = Math.min(
    following.startOffsetM,
    stressEvent?.startOffsetM ?? Infinity,
  );
  return Math.floor((endM - endOffsetM) / METERS_PER_MILE);
}

export function listAheadChips(state: DriveState): AheadChip[] {
  const { route, approach, tracking } = state;
  const isWithin = (item: { startOffsetM: number }, distanceM: number) =>
    item.startOffsetM - tracking.progressM <= distanceM;
  const chips: AheadChip[] = [];

  const stress = findItemAfterOffset(route.stressEvents, tracking.progressM);
  // The chip of a later manoeuvre could contradict the arrow of the next one.
  const followingOffsetM =
    route.maneuvers[approach.maneuverIndex + 1]?.startOffsetM ?? Infinity;
  if (
    stress &&
    stress.startOffsetM < followingOffsetM &&
    isWithin(stress, STRESS_EVENT_CHIP_DISTANCE_M)
  ) {
    chips.push({ kind: 'stress_event', stressEventType: stress.event.type });
  }
  const motorway = findItemAfterOffset(route.motorways, tracking.progressM);
  if (motorway && isWithin(motorway, MOTORWAY_CHIP_DISTANCE_M)) {
    chips.push({ kind: 'motorway' });
  }
  const mileCount = countQuietMiles(state);
  // A single-track lane has no junctions, but it is not quiet.
  if (mileCount > 0 && stress?.event.type !== 'single_track_road') {
    chips.push({ kind: 'quiet_stretch', mileCount });
  }
  return chips.slice(0, MAX_CHIP_COUNT);
}
