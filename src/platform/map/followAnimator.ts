import { getDistanceM } from '../../shared/utils/geo';
import type { CancelTimer, Clock } from '../device/Clock';
import { interpolateCameraPose, type CameraPose } from './cameraPose';

const FRAME_INTERVAL_MS = 33;
const FIX_INTERVAL_MS = 1000;
/** A longer move is a skip or a recovered signal, and would sweep across the map. */
const MAX_ANIMATED_DISTANCE_M = 150;

/**
 * Moves the camera at a constant speed between fixes. Google Maps on iOS ignores
 * the duration of `animateCamera`, and eases each move on Android.
 */
export function createFollowAnimator(
  clock: Clock,
  applyPose: (pose: CameraPose) => void,
) {
  let displayedPose: CameraPose | null = null;
  let cancelFrame: CancelTimer | null = null;

  function displayPose(pose: CameraPose): void {
    displayedPose = pose;
    applyPose(pose);
  }

  function animateToPose(target: CameraPose): void {
    cancelFrame?.();
    if (
      !displayedPose ||
      getDistanceM(displayedPose.center, target.center) >
        MAX_ANIMATED_DISTANCE_M
    ) {
      displayPose(target);
      return;
    }
    const startPose = displayedPose;
    const startTimeMs = clock.getTimeMs();

    function drawFrame(): void {
      const fraction = (clock.getTimeMs() - startTimeMs) / FIX_INTERVAL_MS;
      if (fraction < 0 || fraction >= 1) {
        displayPose(target);
      } else {
        displayPose(interpolateCameraPose(startPose, target, fraction));
        cancelFrame = clock.setTimeout(drawFrame, FRAME_INTERVAL_MS);
      }
    }
    cancelFrame = clock.setTimeout(drawFrame, FRAME_INTERVAL_MS);
  }

  /** The next `animateToPose` jumps to its target. */
  function resetAnimation(): void {
    cancelFrame?.();
    displayedPose = null;
  }

  return { animateToPose, resetAnimation };
}
