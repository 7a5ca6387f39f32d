import { MAX_COUNTED_ACCURACY_M } from './classifyDeviation';
import { isMoving } from './motion';
import type { DriveState, Motion } from './types';

export const GPS_TIMEOUT_MS = 10_000;
/** A signal that comes and goes shows the banner each time, but is not announced each time. */
const NOTICE_INTERVAL_MS = 120_000;

export function detectGpsLoss(state: DriveState): DriveState {
  const { timeMs, lastSignalAtMs, lastGpsNoticeAtMs } = state;
  const silenceMs = timeMs - lastSignalAtMs;
  if (state.isGpsLost || state.hasArrived || silenceMs <= GPS_TIMEOUT_MS) {
    return state;
  }
  const lost = {
    ...state,
    isGpsLost: true,
    tracking: {
      ...state.tracking,
      offRouteFixCount: state.rerouting.request
        ? state.tracking.offRouteFixCount
        : 0,
    },
  };
  const isRecentlyAnnounced =
    lastGpsNoticeAtMs !== null &&
    timeMs - lastGpsNoticeAtMs < NOTICE_INTERVAL_MS;
  // Off the route, directions have stopped already.
  if (isRecentlyAnnounced || state.rerouting.request) {
    return lost;
  }
  return {
    ...lost,
    lastGpsNoticeAtMs: timeMs,
    pendingDirection: { kind: 'notice', notice: 'gps_lost' },
  };
}

/** An inaccurate fix away from the line gives neither directions nor a reroute. */
function isTooInaccurateToGuide(state: DriveState, motion: Motion): boolean {
  return (
    state.tracking.isDiverging &&
    state.rerouting.request === null &&
    isMoving(motion) &&
    motion.fix.accuracyM > MAX_COUNTED_ACCURACY_M
  );
}

/** `state.tracking` must already reflect `motion`. */
export function recordSignal(state: DriveState, motion: Motion): DriveState {
  if (isTooInaccurateToGuide(state, motion)) {
    return state;
  }
  const received = { ...state, isGpsLost: false, lastSignalAtMs: state.timeMs };
  const wasAnnounced =
    state.isGpsLost && (state.lastGpsNoticeAtMs ?? 0) > state.lastSignalAtMs;
  return wasAnnounced
    ? {
        ...received,
        pendingDirection: null,
        approach: { ...state.approach, needsFreshDirection: true },
      }
    : received;
}
