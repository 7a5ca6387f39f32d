import { estimateTravelM, getElapsedS, isMoving } from './motion';
import type { Motion, Tracking } from './types';

/** The weight of a matched position against the one predicted from speed, per second. */
const MATCH_GAIN_PER_S = 0.35;
/** A larger disagreement with the prediction is a jump, which is not smoothed. */
const MAX_SMOOTHED_ERROR_M = 30;
/** Keeps a missed turn from counting as passed. */
const MAX_LEAD_OVER_MATCH_M = 8;
export const MAX_STATIONARY_DRIFT_M = 50;
/** Over a longer interval the prediction is too rough to doubt a match. */
const MAX_PREDICTION_INTERVAL_S = 2.5;

function smoothProgressM(
  progressM: number,
  matchedM: number,
  previous: Motion | null,
  motion: Motion,
): number {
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
  return Math.min(predictedM + gain * errorM, matchedM + MAX_LEAD_OVER_MATCH_M);
}

/** Progress never decreases, so one stray fix far ahead would skip a manoeuvre for good. */
export function filterProgress(
  { progressM, isDiverging, isJumpPending }: Tracking,
  matchedM: number,
  previous: Motion | null,
  motion: Motion,
): Pick<Tracking, 'progressM' | 'isJumpPending'> {
  const offsetM = smoothProgressM(progressM, matchedM, previous, motion);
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
