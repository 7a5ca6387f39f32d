import type { Drive, Point } from '../../../shared/api/types';
import { decodePolyline } from '../../../shared/utils/polyline';
import { generateUuid } from '../../../shared/utils/generateUuid';
import { getItem } from '../../../shared/utils/getItem';
import { createRouteLine, getPointsAfterOffset } from '../engine/routeLine';
import { getRemainingDistanceM } from '../engine/selectors';
import { EMPTY_TOTALS } from '../engine/totals';
import type { DriveState } from '../engine/types';
import type { DrivePlan } from '../types';
import type { Checkpoint } from './checkpointSchemas';

/** The share of a practice route's planned distance that must be driven to complete it. */
const MIN_COMPLETED_FRACTION = 0.8;

export function createCheckpoint(plan: DrivePlan, timeMs: number): Checkpoint {
  const driveId = generateUuid();
  return {
    route: {
      driveId,
      startedAtMs: timeMs,
      plan,
      currentRoute: null,
      rerouteCount: 0,
    },
    progress: {
      driveId,
      savedAtMs: timeMs,
      durationMs: 0,
      progressM: 0,
      plannedRemainingM: Number.MAX_SAFE_INTEGER,
      isMuted: false,
      totals: EMPTY_TOTALS,
    },
  };
}

/** `priorDurationMs` is the time driven before `state`'s session began. */
export function updateCheckpoint(
  { route, progress }: Checkpoint,
  state: DriveState,
  priorDurationMs: number,
  timeMs: number,
): Checkpoint {
  const { rerouteCount } = state.totals;
  return {
    route:
      rerouteCount === route.rerouteCount
        ? route
        : { ...route, currentRoute: state.route.source, rerouteCount },
    progress: {
      driveId: route.driveId,
      savedAtMs: timeMs,
      durationMs: priorDurationMs + state.timeMs - state.startedAtMs,
      progressM: state.tracking.progressM,
      // A route that rejoins the planned line shares its end, so both are measured from there.
      plannedRemainingM: Math.min(
        progress.plannedRemainingM,
        getRemainingDistanceM(state),
      ),
      isMuted: state.isMuted,
      totals: state.totals,
    },
  };
}

export function getRemainingPlannedPoints({
  route,
  progress,
}: Checkpoint): Point[] {
  const line = createRouteLine(decodePolyline(route.plan.route.polyline));
  return getPointsAfterOffset(line, line.lengthM - progress.plannedRemainingM);
}

export function createDriveRecord(
  { route: { driveId, startedAtMs, plan }, progress }: Checkpoint,
  hasArrived: boolean,
): Drive {
  const { route, source, destination } = plan;
  const { totals } = progress;
  const origin = getItem(route.steps, 0).location;
  const isPractice = source.kind === 'practice';
  const hasDrivenEnough =
    totals.distanceM >= MIN_COMPLETED_FRACTION * route.distance_m;
  return {
    id: driveId,
    started_at: new Date(startedAtMs).toISOString(),
    ended_at: new Date(progress.savedAtMs).toISOString(),
    origin_lat: origin.lat,
    origin_lng: origin.lng,
    dest_lat: destination.point.lat,
    dest_lng: destination.point.lng,
    dest_label: destination.label,
    distance_m: Math.round(totals.distanceM),
    duration_s: Math.round(progress.durationMs / 1000),
    motorway_m: Math.round(totals.motorwayM),
    motorway_segment_count: totals.motorwaySegmentCount,
    planned_distance_m: route.distance_m,
    reroutes: totals.rerouteCount,
    prompts_played: totals.promptCount,
    exposure_level: isPractice ? source.level : null,
    completed: hasArrived && (!isPractice || hasDrivenEnough),
    calm_rating_before: plan.calmRatingBefore,
    calm_rating: null,
    note: null,
    avoid_motorways: source.kind === 'trip' && source.avoidMotorways,
    avoid_traffic: source.kind === 'trip' && source.avoidTraffic,
    practice_polyline: isPractice ? route.polyline : null,
  };
}
