import { shallow } from 'zustand/vanilla/shallow';
import { clamp } from '../../../shared/utils/clamp';
import { METERS_PER_MILE, MPS_PER_MPH } from '../../../shared/utils/units';
import {
  getRemainingDurationS,
  getSpeedLimitMph,
  type IndexedRoute,
} from '../engine/indexedRoute';
import { isMoving } from '../engine/motion';
import { getHeadingAtOffset, getPointAtOffset } from '../engine/routeLine';
import {
  getNextManeuver,
  getPreviousManeuver,
  getRemainingDistanceM,
} from '../engine/selectors';
import type { DriveState } from '../engine/types';
import { getDisplayDistance } from '../text/distanceText';
import {
  EMPTY_MANEUVER_VIEW,
  type DriveView,
  type GuidanceStatus,
  type TimelineItem,
} from './DriveView';
import { listAheadChips, listTimelineItems } from './routeAhead';

const ARRIVING_DISTANCE_M = 150;
const THEN_STEP_DISTANCE_M = 800;
const LANES_DISTANCE_M = 600;
const MOTORWAY_LANES_DISTANCE_M = METERS_PER_MILE;
const MAX_TIMELINE_ITEM_COUNT = 3;
/** Finer steps than this are less than a pixel on a progress bar. */
const PROGRESS_STEP = 1 / 250;

const timelineItemsByRoute = new WeakMap<IndexedRoute, TimelineItem[]>();

function roundTo(value: number, increment: number): number {
  return Math.round(value / increment) * increment;
}

function getProgressFraction(distanceM: number, lengthM: number): number {
  return roundTo(clamp(distanceM / Math.max(1, lengthM), 0, 1), PROGRESS_STEP);
}

export function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

function reuseListIfEqual<Item>(
  previous: readonly Item[],
  next: readonly Item[],
): readonly Item[] {
  return previous.length === next.length &&
    next.every((item, index) => shallow(item, previous[index]))
    ? previous
    : next;
}

function getGuidanceStatus(state: DriveState): GuidanceStatus {
  if (state.isGpsLost) {
    return 'weak_gps';
  }
  if (state.rerouting.request) {
    return state.rerouting.hasFailed ? 'reroute_failed' : 'rerouting';
  }
  if (state.motion && !state.tracking.hasJoined) {
    return 'joining_route';
  }
  return getNextManeuver(state).step.maneuver === 'arrive' &&
    getRemainingDistanceM(state) <= ARRIVING_DISTANCE_M
    ? 'arriving'
    : 'on_route';
}

function presentManeuver(state: DriveState, view: DriveView) {
  if (state.rerouting.request) {
    return EMPTY_MANEUVER_VIEW;
  }
  const { progressM } = state.tracking;
  const { step, startOffsetM, endOffsetM } = getNextManeuver(state);
  const approachStartM = getPreviousManeuver(state).endOffsetM;
  const following = state.route.maneuvers[state.approach.maneuverIndex + 1];
  const distanceM = startOffsetM - progressM;
  const lanesDistanceM =
    step.maneuver === 'motorway_exit'
      ? MOTORWAY_LANES_DISTANCE_M
      : LANES_DISTANCE_M;
  return {
    nextStep: step,
    thenStep:
      following && following.startOffsetM - endOffsetM <= THEN_STEP_DISTANCE_M
        ? following.step
        : null,
    stepDistance: reuseIfEqual(
      view.stepDistance,
      getDisplayDistance(distanceM >= 0 ? distanceM : endOffsetM - progressM),
    ),
    stepProgress: getProgressFraction(
      progressM - approachStartM,
      startOffsetM - approachStartM,
    ),
    lanes: distanceM <= lanesDistanceM ? step.lanes : EMPTY_MANEUVER_VIEW.lanes,
    aheadChips: reuseListIfEqual(view.aheadChips, listAheadChips(state)),
  };
}

function listUpcomingTimelineItems({ route, tracking }: DriveState) {
  const items = timelineItemsByRoute.get(route) ?? listTimelineItems(route);
  timelineItemsByRoute.set(route, items);
  return items
    .filter(
      item => item.routeFraction * route.line.lengthM > tracking.progressM,
    )
    .slice(0, MAX_TIMELINE_ITEM_COUNT);
}

function getSpeedMph({ motion, isGpsLost }: DriveState): number | null {
  if (!motion || isGpsLost) {
    return null;
  }
  return isMoving(motion) ? Math.round(motion.speedMps / MPS_PER_MPH) : 0;
}

/** The fields of the view that follow from `state`, reusing each of `view`'s that is unchanged. */
export function presentDriveState(
  state: DriveState,
  view: DriveView,
  timeMs: number,
): Partial<DriveView> {
  const { route, tracking } = state;
  const { progressM } = tracking;
  const guidanceStatus = getGuidanceStatus(state);
  const isRoadKnown =
    (guidanceStatus === 'on_route' || guidanceStatus === 'arriving') &&
    tracking.hasJoined &&
    tracking.offRouteFixCount === 0;
  const remainingDurationS = getRemainingDurationS(route, progressM);
  return {
    ...presentManeuver(state, view),
    guidanceStatus,
    routeLine: route.line.points,
    stressEvents: route.source.stress_events,
    vehicle: tracking.pose ?? {
      point: getPointAtOffset(route.line, progressM),
      headingDeg: getHeadingAtOffset(route.line, progressM),
    },
    speedMph: getSpeedMph(state),
    speedLimitMph: isRoadKnown ? getSpeedLimitMph(route, progressM) : null,
    etaMs: roundTo(timeMs + remainingDurationS * 1000, 60_000),
    remainingDurationS: roundTo(remainingDurationS, 60),
    remainingDistanceM: roundTo(
      getRemainingDistanceM(state),
      METERS_PER_MILE / 10,
    ),
    routeProgress: getProgressFraction(progressM, route.line.lengthM),
    timelineItems: reuseListIfEqual(
      view.timelineItems,
      listUpcomingTimelineItems(state),
    ),
    isMuted: state.isMuted,
    isTouchLocked: state.touchLock.isEngaged && !state.hasArrived,
  };
}
