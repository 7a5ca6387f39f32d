import { estimateTravelM, getElapsedS, isMoving } from './motion';
import { getNextManeuver } from './selectors';
import type { DriveState, Motion, Tracking } from './types';

/** The weight of a matched position against the one predicted from speed, per second. */
const MATCH_GAIN_PER_S = 0.25;
/** A larger disagreement with the prediction is a jump, which is not smoothed. */
const MAX_SMOOTHED_ERROR_M = 30;
/** Applies beyond the next manoeuvre, so that a missed turn does not count as passed. */
const MAX_LEAD_OVER_MATCH_M = 8;
export const MAX_STATIONARY_DRIFT_M = 50;
/** Over a longer interval the prediction is too rough to doubt a match. */
const MAX_PREDICTION_INTERVAL_S = 2.5;

function smoothProgressM(
  state: DriveState,
  matchedM: number,
  previous: Motion | null,
  motion: Motion,
): number {
  const { progressM } = state.tracking;
  if (!isMoving(motion) && !isMoving(previous)) {
    return matchedM - progressM > MAX_STATIONARY_DRIFT_M ? matchedM : progressM;
  }
  if (!previous) {
    return matchedM;
  }
  const predictedM = progressM + estimateTravelM(previous, motion);
  const errorM = matchedM - predictedM;
  const gain =
    Math.abs(errorM) > MAX_SMOOTHED_ERROR_M
      ? 1
      : Math.min(1, MATCH_GAIN_PER_S * getElapsedS(previous.fix, motion.fix));
  const limitM = Math.max(
    getNextManeuver(state).startOffsetM,
    matchedM + MAX_LEAD_OVER_MATCH_M,
  );
  return Math.min(predictedM + gain * errorM, limitM);
}

/** Progress never decreases, so one stray fix far ahead would skip a manoeuvre for good. */
export function filterProgress(
  state: DriveState,
  matchedM: number,
  previous: Motion | null,
  motion: Motion,
): Pick<Tracking, 'progressM' | 'isJumpPending'> {
  const { progressM, isDiverging, isJumpPending } = state.tracking;
  const offsetM = smoothProgressM(state, matchedM, previous, motion);
  const predictedM = progressM + estimateTravelM(previous, motion);
  const isUnconfirmedJump =
    previous !== null &&
    getElapsedS(previous.fix, motion.fix) <= MAX_PREDICTION_INTERVAL_S &&
    !isDiverging &&
    !isJumpPending &&
    offsetM - predictedM > MAX_SMOOTHED_ERROR_M;
  return {
    progressM: isUnconfirmedJump ? predictedM : Math.max(progressM, offsetM),
    isJumpPending: isUnconfirmedJump,
  };
}
