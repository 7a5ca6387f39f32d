import { MPS_PER_MPH } from '../../../shared/utils/units';
import type { DriveState } from './types';

export const TOUCH_LOCK_SPEED_MPS = 10 * MPS_PER_MPH;
const RELEASE_SPEED_MPS = 5 * MPS_PER_MPH;
const RELEASE_DELAY_MS = 3000;

type TouchLock = DriveState['touchLock'];

export function reduceTouchLock(
  lock: TouchLock,
  speedMps: number | null,
  timeMs: number,
): TouchLock {
  if (speedMps === null || speedMps >= RELEASE_SPEED_MPS) {
    const isFast = speedMps !== null && speedMps > TOUCH_LOCK_SPEED_MPS;
    return { isEngaged: lock.isEngaged || isFast, slowSinceMs: null };
  }
  const slowSinceMs = lock.slowSinceMs ?? timeMs;
  return {
    isEngaged: lock.isEngaged && timeMs - slowSinceMs < RELEASE_DELAY_MS,
    slowSinceMs,
  };
}
