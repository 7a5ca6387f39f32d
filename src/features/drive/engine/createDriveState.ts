import type { Point } from '../../../shared/api/types';
import { createApproach } from './approach';
import type { IndexedRoute } from './indexedRoute';
import { queuePrompt } from './promptQueue';
import { EMPTY_TOTALS } from './totals';
import { createTracking } from './tracking';
import type { DriveState, DriveTotals, PromptFrequency } from './types';

export interface DriveOptions {
  route: IndexedRoute;
  destination: Point;
  promptFrequency: PromptFrequency;
  timeMs: number;
  isMuted?: boolean;
  /** Continues from part of the way along `route`, with no start prompt. */
  resumeFrom?: { progressM: number; totals: DriveTotals };
}

export function createDriveState({
  route,
  destination,
  promptFrequency,
  timeMs,
  isMuted = false,
  resumeFrom,
}: DriveOptions): DriveState {
  const { progressM = 0, totals = EMPTY_TOTALS } = resumeFrom ?? {};
  const state: DriveState = {
    timeMs,
    startedAtMs: timeMs,
    route,
    destination,
    promptFrequency,
    isMuted,
    hasArrived: false,
    isGpsLost: false,
    lastSignalAtMs: timeMs,
    lastGpsNoticeAtMs: null,
    pendingDirection: null,
    motion: null,
    outliers: null,
    touchLock: { isEngaged: false, slowSinceMs: null },
    tracking: createTracking(progressM),
    rerouting: {
      request: null,
      nextRequestId: 1,
      hasFailed: false,
      lastFailureAtMs: null,
    },
    approach: createApproach(route, progressM, timeMs),
    coaching: {
      queuedPrompts: [],
      lastPromptAtMs: timeMs,
      lastManeuverDoneAtMs: null,
      cruiseIntervalStartMs: null,
      lastManeuverDistanceM: totals.distanceM,
      promptedManeuverIndex: 0,
      promptedJoinOffsetM: 0,
    },
    audio: { current: null, nextId: 1, idleSinceMs: timeMs, retryAtMs: null },
    totals,
  };
  return resumeFrom ? state : queuePrompt(state, 'start');
}
