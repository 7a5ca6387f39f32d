import { getPlayingPrompt } from './audioQueue';
import { listScheduledDirections } from './directionSchedule';
import { isMoving } from './motion';
import { findQueuedPrompt } from './promptQueue';
import { getManeuverDistanceM } from './selectors';
import type { Approach, Direction, DriveState } from './types';

/** A manoeuvre this close to the start is announced before anything else. */
const IMMEDIATE_MANEUVER_DISTANCE_M = 20;

/** Whether the engine knows where on the route the vehicle is, or is waiting for it to join. */
function isGuiding(state: DriveState): boolean {
  return (
    state.motion !== null &&
    !state.hasArrived &&
    !state.isGpsLost &&
    state.rerouting.request === null
  );
}

/** A driver who has not set off hears the start prompt before any direction. */
function isHeldForStartPrompt(state: DriveState): boolean {
  const isManeuverImmediate =
    state.tracking.hasJoined &&
    !state.approach.isFinalSpoken &&
    getManeuverDistanceM(state) <= IMMEDIATE_MANEUVER_DISTANCE_M;
  return (
    !isManeuverImmediate &&
    !isMoving(state.motion) &&
    !state.isMuted &&
    (getPlayingPrompt(state.audio)?.category === 'start' ||
      findQueuedPrompt(state, 'start') !== null)
  );
}

/** The first direction on a route follows the clip that introduces it, unless the turn is near. */
function isHeldForIntroduction(state: DriveState): boolean {
  const category = getPlayingPrompt(state.audio)?.category;
  return (
    state.approach.needsFreshDirection &&
    (category === 'start' || category === 'reroute' || category === 'offline')
  );
}

/** The time until the next direction starts, at the current speed. */
export function getTimeToDirectionS(state: DriveState): number {
  if (!isGuiding(state) || isHeldForStartPrompt(state)) {
    return Infinity;
  }
  const isInManeuver =
    state.tracking.hasJoined &&
    (state.approach.isFinalSpoken || getManeuverDistanceM(state) <= 0);
  // The next step's first direction can fall due as soon as the manoeuvre is over.
  if (isInManeuver) {
    return 0;
  }
  return Math.min(
    ...listScheduledDirections(state).map(
      scheduled => scheduled?.dueInS ?? Infinity,
    ),
  );
}

export function selectDueDirection(state: DriveState): Direction | null {
  if (state.pendingDirection?.kind === 'arrived') {
    return state.pendingDirection;
  }
  const { hasJoined, isDiverging } = state.tracking;
  if (
    !isGuiding(state) ||
    (hasJoined && isDiverging) ||
    isHeldForStartPrompt(state)
  ) {
    return null;
  }
  const due = listScheduledDirections(state).find(
    scheduled => scheduled !== null && scheduled.dueInS <= 0,
  );
  return !due ||
    (due.direction.kind !== 'final' && isHeldForIntroduction(state))
    ? null
    : due.direction;
}

function getSpokenFlags(direction: Direction): Partial<Approach> {
  switch (direction.kind) {
    case 'follow':
      return { isFollowSpoken: true };
    case 'advance':
      return { isFollowSpoken: true, advanceSpokenAtM: direction.distanceM };
    case 'final':
      return { isFinalSpoken: true };
    case 'roundabout_exit':
      return { isRoundaboutExitSpoken: true };
    default:
      return {};
  }
}

export function recordDirection(
  state: DriveState,
  direction: Direction,
): DriveState {
  if (direction === state.pendingDirection) {
    return { ...state, pendingDirection: null };
  }
  return {
    ...state,
    approach: {
      ...state.approach,
      ...getSpokenFlags(direction),
      needsFreshDirection: false,
    },
  };
}
