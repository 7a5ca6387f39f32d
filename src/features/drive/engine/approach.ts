import { getBearingDifferenceDeg } from '../../../shared/utils/geo';
import { getItem } from '../../../shared/utils/getItem';
import type { PromptVariant } from '../../../shared/voices';
import type { IndexedRoute, Maneuver } from './indexedRoute';
import { getReliableHeadingDeg, isMoving } from './motion';
import { dequeuePrompts, queuePrompt } from './promptQueue';
import { findIndexAtOffset, getHeadingAtOffset } from './routeLine';
import { getLookaheadSpeedMps, getNextManeuver } from './selectors';
import type { Approach, DriveState } from './types';

/** A vehicle waiting at a give-way line can be matched slightly beyond the junction. */
export const PASSED_MARGIN_M = 10;
const MAX_EXIT_HEADING_ERROR_DEG = 30;
const MIN_TURN_ANGLE_DEG = 45;
const MANEUVER_DONE_DELAY_MS = 5000;
const MANEUVER_DONE_INTERVAL_MS = 180_000;
const COMPLEX_ARM_COUNT = 5;
const COMPLEX_PAIR_DISTANCE_M = 50;

function hasPassed(
  route: IndexedRoute,
  maneuverIndex: number,
  progressM: number,
): boolean {
  const { endOffsetM } = getItem(route.maneuvers, maneuverIndex);
  const following = route.maneuvers[maneuverIndex + 1];
  if (!following) {
    return false;
  }
  const gapM = following.startOffsetM - endOffsetM;
  return progressM >= endOffsetM + Math.min(PASSED_MARGIN_M, gapM / 2);
}

/** A vehicle that heads along the new road has made the turn, even within PASSED_MARGIN_M of it. */
function hasTurned(state: DriveState): boolean {
  const { route, tracking, motion } = state;
  const { step, endOffsetM } = getNextManeuver(state);
  const headingDeg = motion && getReliableHeadingDeg(motion);
  if (
    headingDeg === null ||
    step.maneuver === 'arrive' ||
    tracking.isDiverging ||
    tracking.progressM < endOffsetM
  ) {
    return false;
  }
  const getHeadingErrorDeg = (offsetM: number) =>
    getBearingDifferenceDeg(
      headingDeg,
      getHeadingAtOffset(route.line, offsetM),
    );
  return (
    getHeadingErrorDeg(endOffsetM - PASSED_MARGIN_M) >= MIN_TURN_ANGLE_DEG &&
    getHeadingErrorDeg(endOffsetM + PASSED_MARGIN_M) <=
      MAX_EXIT_HEADING_ERROR_DEG
  );
}

function findNextManeuverIndex(route: IndexedRoute, progressM: number): number {
  // Index 0 is the departure, which is never ahead.
  const index = Math.max(1, findIndexAtOffset(route.maneuvers, progressM));
  return hasPassed(route, index, progressM) ? index + 1 : index;
}

/** Starts from nothing said, so the first direction is spoken at once. */
export function createApproach(
  route: IndexedRoute,
  progressM: number,
  timeMs: number,
): Approach {
  return {
    maneuverIndex: findNextManeuverIndex(route, progressM),
    startedAtMs: timeMs,
    needsFreshDirection: true,
    isFollowSpoken: false,
    advanceSpokenAtM: null,
    isFinalSpoken: false,
    isRoundaboutExitSpoken: false,
  };
}

export function restartApproach(state: DriveState): DriveState {
  const { route, tracking, timeMs } = state;
  return {
    ...state,
    approach: createApproach(route, tracking.progressM, timeMs),
  };
}

function getDoneVariant(
  route: IndexedRoute,
  maneuverIndex: number,
): PromptVariant | null {
  const { step, hasStressEvent, startOffsetM, motorwayJoinOffsetM } = getItem(
    route.maneuvers,
    maneuverIndex,
  );
  const following = route.maneuvers[maneuverIndex + 1];
  // Praise tells the driver to relax, which is wrong just before a merge.
  if (motorwayJoinOffsetM !== null || following?.step.maneuver === 'merge') {
    return null;
  }
  if (step.roundabout) {
    return 'roundabout';
  }
  if (step.maneuver === 'motorway_exit') {
    // A link road to another motorway does not leave the motorway.
    return following?.step.road_class === 'motorway' ? null : 'motorway_exit';
  }
  const previous = getItem(route.maneuvers, maneuverIndex - 1);
  const isSecondOfPair =
    maneuverIndex > 1 &&
    startOffsetM - previous.endOffsetM <= COMPLEX_PAIR_DISTANCE_M;
  return hasStressEvent || step.arm_count >= COMPLEX_ARM_COUNT || isSecondOfPair
    ? 'junction'
    : null;
}

function getTimeSincePassingMs(state: DriveState, passed: Maneuver): number {
  const beyondM = state.tracking.progressM - passed.endOffsetM;
  return (beyondM / getLookaheadSpeedMps(state)) * 1000;
}

function queueManeuverDone(state: DriveState, passedIndex: number): DriveState {
  const variant = getDoneVariant(state.route, passedIndex);
  const passed = getItem(state.route.maneuvers, passedIndex);
  const dueAtMs =
    state.timeMs -
    getTimeSincePassingMs(state, passed) +
    MANEUVER_DONE_DELAY_MS;
  const { lastManeuverDoneAtMs } = state.coaching;
  const isTooSoon =
    lastManeuverDoneAtMs !== null &&
    dueAtMs - lastManeuverDoneAtMs < MANEUVER_DONE_INTERVAL_MS;
  const isDriven = isMoving(state.motion) && !state.tracking.unconfirmedExit;
  return variant && !isTooSoon && isDriven
    ? queuePrompt(state, 'manoeuvre_done', variant, dueAtMs)
    : dequeuePrompts(state, 'manoeuvre_done');
}

/** Moves on to the next manoeuvre once the vehicle is clear of the current one. */
export function advanceApproach(state: DriveState): DriveState {
  const { route, tracking, approach, coaching, totals, timeMs } = state;
  const maneuverIndex = Math.max(
    findNextManeuverIndex(route, tracking.progressM),
    approach.maneuverIndex + Number(hasTurned(state)),
  );
  if (maneuverIndex === approach.maneuverIndex) {
    return state;
  }
  const next = {
    ...createApproach(route, tracking.progressM, timeMs),
    maneuverIndex,
    needsFreshDirection: approach.needsFreshDirection,
  };
  return queueManeuverDone(
    {
      ...state,
      approach: next,
      coaching: { ...coaching, lastManeuverDistanceM: totals.distanceM },
    },
    maneuverIndex - 1,
  );
}
