import type { Route } from '../../../shared/api/types';
import { getDistanceM } from '../../../shared/utils/geo';
import { getItem } from '../../../shared/utils/getItem';
import { PASSED_MARGIN_M, restartApproach } from './approach';
import { isInParkingArea } from './arrival';
import { reduceAudioQueue } from './audioQueue';
import { isAligned } from './classifyDeviation';
import { indexRoute, type IndexedRoute } from './indexedRoute';
import { OFF_ROUTE_DISTANCE_M } from './projectOntoRoute';
import { dequeuePrompts, queuePrompt } from './promptQueue';
import { createTracking, matchFix, trackFix } from './tracking';
import type { DriveState, Motion, RerouteRequest } from './types';

const OFF_ROUTE_FIX_COUNT = 3;
const RETRY_INTERVAL_MS = 20_000;
/** Failures closer together than this belong to one outage. */
const OUTAGE_GAP_MS = 300_000;
/** A reply is current if the vehicle has moved less than this since the request. */
const CURRENT_REPLY_DISTANCE_M = 40;
const MIN_REACTION_TIME_S = 3;

function requestRoute(state: DriveState, motion: Motion): DriveState {
  const { rerouting, timeMs } = state;
  const request = {
    id: rerouting.nextRequestId,
    sentAtMs: timeMs,
    origin: motion.fix.point,
    headingDeg: motion.headingDeg,
    speedMps: motion.speedMps,
  };
  return {
    ...state,
    rerouting: { ...rerouting, request, nextRequestId: request.id + 1 },
  };
}

/** On a road that the map lacks, one new route after another is left without being joined. */
function hasMissedLastReroute({ totals, tracking }: DriveState): boolean {
  return totals.rerouteCount > 0 && !tracking.hasJoined;
}

function leaveRoute(state: DriveState, motion: Motion): DriveState {
  if (hasMissedLastReroute(state)) {
    return requestRoute(state, motion);
  }
  // Whatever is being said describes the road that the driver has left.
  const audio = reduceAudioQueue(state.audio, { type: 'stop' }, state.timeMs);
  const cancelled = dequeuePrompts({ ...state, audio }, 'manoeuvre_done');
  return requestRoute(queuePrompt(cancelled, 'reroute'), motion);
}

function returnToRoute(state: DriveState): DriveState {
  return restartApproach({
    ...dequeuePrompts(state, 'reroute', 'offline'),
    pendingDirection: null,
    rerouting: { ...state.rerouting, request: null, hasFailed: false },
  });
}

/** Decides what the tracking of the latest fix means for the route. */
export function reactToDeviation(
  state: DriveState,
  motion: Motion,
): DriveState {
  const { offRouteFixCount } = state.tracking;
  if (state.rerouting.request) {
    return offRouteFixCount === 0 ? returnToRoute(state) : state;
  }
  return offRouteFixCount >= OFF_ROUTE_FIX_COUNT && !isInParkingArea(state)
    ? leaveRoute(state, motion)
    : state;
}

export function retryRouteRequest(state: DriveState): DriveState {
  const { rerouting, motion, timeMs } = state;
  return motion &&
    rerouting.request &&
    timeMs - rerouting.request.sentAtMs >= RETRY_INTERVAL_MS
    ? requestRoute(state, motion)
    : state;
}

/** Whether the driver has left `route`, or can no longer make its first turn, since `request`. */
function isOutdated(
  route: IndexedRoute,
  request: RerouteRequest,
  motion: Motion,
): boolean {
  const travelM = getDistanceM(request.origin, motion.fix.point);
  if (travelM < CURRENT_REPLY_DISTANCE_M) {
    return false;
  }
  const projection = matchFix(route.line, motion, {
    progressM: 0,
    travelM,
    isRejoining: false,
  });
  if (projection.distanceM > OFF_ROUTE_DISTANCE_M) {
    return true;
  }
  const { step, startOffsetM } = getItem(route.maneuvers, 1);
  const distanceM = startOffsetM - projection.offsetM;
  const hasMadeTurn = distanceM < -PASSED_MARGIN_M && isAligned(projection);
  return (
    step.maneuver !== 'arrive' &&
    !hasMadeTurn &&
    distanceM < MIN_REACTION_TIME_S * motion.speedMps
  );
}

export function receiveRoute(
  state: DriveState,
  requestId: number,
  source: Route,
): DriveState {
  const { rerouting, coaching, totals, motion } = state;
  if (rerouting.request?.id !== requestId || !motion) {
    return state;
  }
  const route = indexRoute(source);
  if (isOutdated(route, rerouting.request, motion)) {
    return requestRoute(state, motion);
  }
  const rerouted = returnToRoute({
    ...state,
    route,
    tracking: { ...createTracking(0), pose: state.tracking.pose },
    rerouting: { ...rerouting, lastFailureAtMs: null },
    coaching: { ...coaching, promptedManeuverIndex: 0, promptedJoinOffsetM: 0 },
    totals: { ...totals, rerouteCount: totals.rerouteCount + 1 },
  });
  const next = restartApproach({
    ...rerouted,
    tracking: trackFix(rerouted, null, motion),
  });
  // The driver has already been told to make for the route.
  return hasMissedLastReroute(state) && !next.tracking.hasJoined
    ? { ...next, approach: { ...next.approach, needsFreshDirection: false } }
    : next;
}

export function recordRouteFailure(
  state: DriveState,
  requestId: number,
): DriveState {
  const { rerouting, timeMs } = state;
  if (rerouting.request?.id !== requestId) {
    return state;
  }
  const failed: DriveState = {
    ...state,
    rerouting: { ...rerouting, hasFailed: true, lastFailureAtMs: timeMs },
    pendingDirection: rerouting.hasFailed
      ? state.pendingDirection
      : { kind: 'notice', notice: 'reroute_failed' },
  };
  const isNewOutage =
    rerouting.lastFailureAtMs === null ||
    timeMs - rerouting.lastFailureAtMs > OUTAGE_GAP_MS;
  return isNewOutage ? queuePrompt(failed, 'offline') : failed;
}
