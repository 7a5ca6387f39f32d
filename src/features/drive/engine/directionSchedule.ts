import type { Step } from '../../../shared/api/types';
import { PASSED_MARGIN_M } from './approach';
import {
  EXIT_CONFIRMATION_DISTANCE_M,
  isApproachHeld,
  isHighSpeedExit,
} from './highSpeedExit';
import { isMoving } from './motion';
import {
  estimateOffsetM,
  getLookaheadSpeedMps,
  getManeuverDistanceM,
  getNextManeuver,
  getPlanningSpeedMps,
  getPreviousManeuver,
} from './selectors';
import {
  ADVANCE_LEAD_S,
  getAdvanceDistancesM,
  getTimeToFinalS,
  isFinalDueByAcceleration,
  isJunction,
  isJunctionPromptTriggered,
  PROMPT_CLEARANCE_S,
} from './timing';
import type { Direction, DriveState } from './types';

const THEN_INTERVAL_S = 10;
/** With less time than this, the final direction would cut an advance direction off. */
const MIN_ADVANCE_TIME_S = 7;
/** Two advance directions closer than this sound like a repeat. */
const MIN_ADVANCE_SPACING_M = 400;
/** Leaves room for the manoeuvre-done prompt and its clearance. */
const FOLLOW_DELAY_MS = 22_000;
const MIN_FOLLOW_DISTANCE_M = 1200;
const LARGE_ROUNDABOUT_PATH_M = 100;
const ROUNDABOUT_EXIT_LEAD_S = 4;

interface ScheduledDirection {
  direction: Direction;
  /** At the current speed. Zero or less when it is due. */
  dueInS: number;
}

function createAdvance(state: DriveState): Direction {
  return {
    kind: 'advance',
    step: getNextManeuver(state).step,
    previousStep: getPreviousManeuver(state).step,
    distanceM: getManeuverDistanceM(state),
  };
}

function createFollow(state: DriveState): Direction {
  return {
    kind: 'follow',
    step: getPreviousManeuver(state).step,
    distanceM: getManeuverDistanceM(state),
  };
}

function getDistanceToAdvanceM(state: DriveState): number {
  return getManeuverDistanceM(state) - Math.max(...getAdvanceDistancesM(state));
}

function findThenStep(state: DriveState): Step | null {
  const speedMps = getLookaheadSpeedMps(state);
  const { step, endOffsetM } = getNextManeuver(state);
  const following = state.route.maneuvers[state.approach.maneuverIndex + 1];
  if (!following) {
    return null;
  }
  // The junction's advance direction may be held while the exit is unconfirmed.
  const maxGapM =
    isHighSpeedExit(step, speedMps) && isJunction(following.step)
      ? EXIT_CONFIRMATION_DISTANCE_M
      : THEN_INTERVAL_S * speedMps;
  return following.startOffsetM - endOffsetM < maxGapM ? following.step : null;
}

function scheduleFinal(state: DriveState): ScheduledDirection {
  return {
    direction: {
      kind: 'final',
      step: getNextManeuver(state).step,
      previousStep: getPreviousManeuver(state).step,
      distanceM: getManeuverDistanceM(state),
      thenStep: findThenStep(state),
    },
    dueInS: isFinalDueByAcceleration(state)
      ? 0
      : getTimeToFinalS(state, getLookaheadSpeedMps(state)),
  };
}

function scheduleRoundaboutExit(state: DriveState): ScheduledDirection | null {
  const { step, startOffsetM, endOffsetM } = getNextManeuver(state);
  const { isFinalSpoken, isRoundaboutExitSpoken } = state.approach;
  const isNeeded =
    !isFinalSpoken || endOffsetM - startOffsetM >= LARGE_ROUNDABOUT_PATH_M;
  if (step.maneuver !== 'roundabout' || isRoundaboutExitSpoken || !isNeeded) {
    return null;
  }
  const timeToExitS =
    (endOffsetM - estimateOffsetM(state)) / getLookaheadSpeedMps(state);
  return {
    direction: { kind: 'roundabout_exit', step },
    dueInS: timeToExitS - ROUNDABOUT_EXIT_LEAD_S,
  };
}

function hasLaneRestriction({ lanes }: Step): boolean {
  return lanes.some(lane => !lane.is_valid);
}

/** The exit's final direction has named this junction, but cannot give its lane. */
function isAdvanceHeldForExit(state: DriveState): boolean {
  const { step, startOffsetM } = getNextManeuver(state);
  const { endOffsetM: previousOffsetM } = getPreviousManeuver(state);
  return (
    isApproachHeld(state) &&
    previousOffsetM === state.tracking.unconfirmedExit?.offsetM &&
    startOffsetM - previousOffsetM < EXIT_CONFIRMATION_DISTANCE_M &&
    isJunction(step) &&
    !hasLaneRestriction(step)
  );
}

/**
 * A short step has room for the advance direction or the junction prompt, not both. The prompt
 * names the turn, so it serves as the advance notice. It cannot name a roundabout's exit or a
 * lane, which the driver needs early.
 */
function isAdvanceReplacedByPrompt(state: DriveState): boolean {
  const { step } = getNextManeuver(state);
  const needsLaneChoice =
    step.maneuver === 'roundabout' || hasLaneRestriction(step);
  if (!isJunction(step) || needsLaneChoice) {
    return false;
  }
  if (state.coaching.promptedManeuverIndex === state.approach.maneuverIndex) {
    return true;
  }
  return (
    !state.isMuted &&
    isJunctionPromptTriggered(state) &&
    getTimeToFinalS(state, getLookaheadSpeedMps(state)) >= PROMPT_CLEARANCE_S &&
    getTimeToFinalS(state, getPlanningSpeedMps(state)) <
      PROMPT_CLEARANCE_S + ADVANCE_LEAD_S
  );
}

function findAdvanceDistanceM(state: DriveState): number | undefined {
  const { advanceSpokenAtM } = state.approach;
  const distancesM = getAdvanceDistancesM(state);
  return advanceSpokenAtM === null
    ? distancesM[0]
    : distancesM
        .slice(1)
        .find(
          distanceM => advanceSpokenAtM - distanceM >= MIN_ADVANCE_SPACING_M,
        );
}

function scheduleAdvance(state: DriveState): ScheduledDirection | null {
  const advanceDistanceM = findAdvanceDistanceM(state);
  if (
    advanceDistanceM === undefined ||
    // The direction onto the slip road has already announced the merge.
    getNextManeuver(state).step.maneuver === 'merge' ||
    getTimeToFinalS(state, getPlanningSpeedMps(state)) < MIN_ADVANCE_TIME_S ||
    isAdvanceHeldForExit(state) ||
    isAdvanceReplacedByPrompt(state)
  ) {
    return null;
  }
  return {
    direction: createAdvance(state),
    dueInS:
      (getManeuverDistanceM(state) - advanceDistanceM) /
      getLookaheadSpeedMps(state),
  };
}

function scheduleFollow(state: DriveState): ScheduledDirection | null {
  const { isFollowSpoken, startedAtMs } = state.approach;
  if (
    isFollowSpoken ||
    !isMoving(state.motion) ||
    getDistanceToAdvanceM(state) < MIN_FOLLOW_DISTANCE_M
  ) {
    return null;
  }
  return {
    direction: createFollow(state),
    dueInS: (startedAtMs + FOLLOW_DELAY_MS - state.timeMs) / 1000,
  };
}

function scheduleFresh(state: DriveState): ScheduledDirection | null {
  const isFinalImminent =
    isMoving(state.motion) &&
    getTimeToFinalS(state, getLookaheadSpeedMps(state)) < MIN_ADVANCE_TIME_S;
  if (isFinalImminent) {
    return null;
  }
  const isFar = getDistanceToAdvanceM(state) >= MIN_ADVANCE_SPACING_M;
  return {
    direction: isFar ? createFollow(state) : createAdvance(state),
    dueInS: 0,
  };
}

/** Most urgent first. */
export function listScheduledDirections(
  state: DriveState,
): (ScheduledDirection | null)[] {
  const { approach, tracking } = state;
  if (!tracking.hasJoined) {
    const { step } = getPreviousManeuver(state);
    return approach.needsFreshDirection
      ? [{ direction: { kind: 'join_route', step }, dueInS: 0 }]
      : [];
  }
  const isFinalPast =
    approach.isFinalSpoken || getManeuverDistanceM(state) < -PASSED_MARGIN_M;
  if (isFinalPast) {
    return [scheduleRoundaboutExit(state)];
  }
  return approach.needsFreshDirection
    ? [scheduleFinal(state), scheduleFresh(state)]
    : [scheduleFinal(state), scheduleAdvance(state), scheduleFollow(state)];
}
