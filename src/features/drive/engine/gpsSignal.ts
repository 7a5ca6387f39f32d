import { GPS_TIMEOUT_MS } from './timing';
import type { DriveState } from './types';

/** A signal that comes and goes shows the banner each time, but is not announced each time. */
const NOTICE_INTERVAL_MS = 120_000;

export function detectGpsLoss(state: DriveState): DriveState {
  const { motion, timeMs, startedAtMs, lastGpsNoticeAtMs } = state;
  const silenceMs = timeMs - (motion?.receivedAtMs ?? startedAtMs);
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

/** Call it before `state.motion` takes the fix that ends the loss. */
export function recoverGps(state: DriveState): DriveState {
  if (!state.isGpsLost) {
    return state;
  }
  const wasAnnounced =
    (state.lastGpsNoticeAtMs ?? 0) > (state.motion?.receivedAtMs ?? 0);
  if (!wasAnnounced) {
    return { ...state, isGpsLost: false };
  }
  return {
    ...state,
    isGpsLost: false,
    pendingDirection: null,
    approach: { ...state.approach, needsFreshDirection: true },
  };
}
