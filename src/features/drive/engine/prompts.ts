import type { Step } from '../../../shared/api/types';
import type { PromptVariant } from '../../../shared/voices';
import { getTimeToDirectionS } from './directions';
import { findItemAfterOffset } from './indexedRoute';
import { getManeuverSide } from './maneuverSide';
import { isMoving } from './motion';
import { dequeuePrompts, findQueuedPrompt } from './promptQueue';
import {
  estimateOffsetM,
  getManeuverDistanceM,
  getNextManeuver,
  getPreviousManeuver,
} from './selectors';
import {
  EXIT_PROMPT_DISTANCE_M,
  EXIT_PROMPT_EXPIRY_M,
  isJunctionPromptTriggered,
  JOIN_PROMPT_DISTANCE_M,
  PROMPT_CLEARANCE_S,
} from './timing';
import { isOnMotorway } from './totals';
import type { Coaching, DriveState, Prompt, PromptFrequency } from './types';

type Category = Prompt['category'];

const CRUISE_INTERVAL_MS = 600_000;
const CHECK_IN_INTERVAL_MS = 360_000;
const CHECK_IN_DISTANCE_M = 4000;
const EXIT_DELAY_AFTER_MERGE_MS = 10_000;
/** Long enough for a running GPS to say whether the car is already moving. */
const FIRST_FIX_TIMEOUT_MS = 2000;
/** Prompts that can wait do not follow other speech without a pause. */
const MIN_SILENCE_MS = 2000;
const MAX_CLIP_DURATION_S = 7;

const CHECK_IN_INTERVAL_FACTORS: Record<PromptFrequency, number> = {
  low: 1.5,
  normal: 1,
  high: 0.7,
};

const PRIORITY_ORDER: readonly Category[] = [
  'offline',
  'reroute',
  'arrival',
  'motorway_exit',
  'motorway_join',
  'junction',
  'start',
  'manoeuvre_done',
  'motorway_cruise',
  'quiet_checkin',
];

function isFollowingRoute(state: DriveState): boolean {
  return (
    state.tracking.hasJoined &&
    !state.tracking.isDiverging &&
    !state.isGpsLost &&
    !state.hasArrived &&
    state.rerouting.request === null
  );
}

function isQuietMoment(state: DriveState): boolean {
  return (
    isFollowingRoute(state) &&
    !state.tracking.unconfirmedExit &&
    state.timeMs - state.audio.idleSinceMs >= MIN_SILENCE_MS &&
    // The junction prompt can have a window of one second, which another clip would cover.
    !isJunctionPromptTriggered(state, MAX_CLIP_DURATION_S)
  );
}

function findNextJoinOffsetM(state: DriveState): number | null {
  const { route, tracking } = state;
  const motorway = findItemAfterOffset(route.motorways, tracking.progressM);
  return motorway?.startOffsetM ?? null;
}

function isJoinTriggered(state: DriveState): boolean {
  const joinOffsetM = findNextJoinOffsetM(state);
  return (
    joinOffsetM !== null &&
    joinOffsetM > state.coaching.promptedJoinOffsetM &&
    joinOffsetM - estimateOffsetM(state) <= JOIN_PROMPT_DISTANCE_M
  );
}

function isNearExit(state: DriveState): boolean {
  return (
    getNextManeuver(state).step.maneuver === 'motorway_exit' &&
    getManeuverDistanceM(state) <= EXIT_PROMPT_DISTANCE_M
  );
}

function isExitTriggered(state: DriveState): boolean {
  const { approach, coaching, timeMs } = state;
  const isJustMerged =
    getPreviousManeuver(state).step.maneuver === 'merge' &&
    timeMs - approach.startedAtMs < EXIT_DELAY_AFTER_MERGE_MS;
  return (
    isNearExit(state) &&
    !isJustMerged &&
    // An exit clip tells the driver to be in the left lane.
    getManeuverSide(getNextManeuver(state).step) !== 'right' &&
    coaching.promptedManeuverIndex < approach.maneuverIndex &&
    getManeuverDistanceM(state) > EXIT_PROMPT_EXPIRY_M
  );
}

function isCruiseTriggered(state: DriveState): boolean {
  const { cruiseIntervalStartMs } = state.coaching;
  return (
    cruiseIntervalStartMs !== null &&
    state.timeMs - cruiseIntervalStartMs >= CRUISE_INTERVAL_MS &&
    isMoving(state.motion) &&
    !isNearExit(state) &&
    getPreviousManeuver(state).step.maneuver !== 'motorway_exit'
  );
}

function isCheckInTriggered(state: DriveState): boolean {
  const { coaching, totals, timeMs, promptFrequency } = state;
  return (
    totals.distanceM - coaching.lastManeuverDistanceM >= CHECK_IN_DISTANCE_M &&
    timeMs - coaching.lastPromptAtMs >=
      CHECK_IN_INTERVAL_MS * CHECK_IN_INTERVAL_FACTORS[promptFrequency]
  );
}

function getJunctionVariant(step: Step): PromptVariant {
  return step.maneuver === 'roundabout' || step.maneuver === 'mini_roundabout'
    ? step.maneuver
    : (getManeuverSide(step) ?? 'ahead');
}

function findTriggeredPrompt(
  state: DriveState,
  category: Category,
): Prompt | null {
  const createPromptIf = (isTriggered: boolean) =>
    isTriggered ? { category, variant: null } : null;
  switch (category) {
    case 'offline':
    case 'reroute':
    case 'arrival':
      return findQueuedPrompt(state, category);
    case 'start':
      return state.motion ||
        state.timeMs - state.startedAtMs >= FIRST_FIX_TIMEOUT_MS
        ? findQueuedPrompt(state, category)
        : null;
    case 'manoeuvre_done':
      return isQuietMoment(state) ? findQueuedPrompt(state, category) : null;
    case 'junction':
      return isFollowingRoute(state) && isJunctionPromptTriggered(state)
        ? { category, variant: getJunctionVariant(getNextManeuver(state).step) }
        : null;
    case 'motorway_join':
      return createPromptIf(
        isFollowingRoute(state) &&
          isMoving(state.motion) &&
          isJoinTriggered(state),
      );
    case 'motorway_exit':
      return createPromptIf(isFollowingRoute(state) && isExitTriggered(state));
    case 'motorway_cruise':
      return createPromptIf(isQuietMoment(state) && isCruiseTriggered(state));
    case 'quiet_checkin':
      return createPromptIf(isQuietMoment(state) && isCheckInTriggered(state));
  }
}

/** The most important prompt that may start now. The caller checks that nothing is playing. */
export function selectDuePrompt(state: DriveState): Prompt | null {
  if (state.isMuted) {
    return null;
  }
  for (const category of PRIORITY_ORDER) {
    const prompt = findTriggeredPrompt(state, category);
    if (prompt) {
      return getTimeToDirectionS(state) >= PROMPT_CLEARANCE_S ? prompt : null;
    }
  }
  return null;
}

function getCoachingChanges(
  state: DriveState,
  category: Category,
): Partial<Coaching> {
  switch (category) {
    case 'junction':
    case 'motorway_exit':
      return { promptedManeuverIndex: state.approach.maneuverIndex };
    case 'motorway_join':
      return { promptedJoinOffsetM: findNextJoinOffsetM(state) ?? 0 };
    case 'motorway_cruise':
      return { cruiseIntervalStartMs: state.timeMs };
    case 'manoeuvre_done':
      return { lastManeuverDoneAtMs: state.timeMs };
    default:
      return {};
  }
}

export function recordPrompt(state: DriveState, prompt: Prompt): DriveState {
  // The start prompt is a greeting, so it cannot follow another prompt.
  const { coaching } = dequeuePrompts(state, prompt.category, 'start');
  return {
    ...state,
    coaching: {
      ...coaching,
      ...getCoachingChanges(state, prompt.category),
      lastPromptAtMs: state.timeMs,
    },
    totals: { ...state.totals, promptCount: state.totals.promptCount + 1 },
  };
}

export function updateCruiseInterval(state: DriveState): DriveState {
  const { coaching, timeMs } = state;
  const cruiseIntervalStartMs = isOnMotorway(state)
    ? (coaching.cruiseIntervalStartMs ?? timeMs)
    : null;
  return cruiseIntervalStartMs === coaching.cruiseIntervalStartMs
    ? state
    : { ...state, coaching: { ...coaching, cruiseIntervalStartMs } };
}
