import type { LocationFix } from '../../../platform/location/LocationProvider';
import type { VehiclePose } from '../../../platform/map/MapView';
import type { Point, Route, Step } from '../../../shared/api/types';
import type { PromptCategory, PromptVariant } from '../../../shared/voices';
import type { IndexedRoute } from './indexedRoute';

export type PromptFrequency = 'low' | 'normal' | 'high';

/** Why directions have stopped. */
export type Notice = 'gps_lost' | 'reroute_failed' | 'simulation_stopped';

/** Synthesised speech. The controller turns it into words. */
export type Direction =
  | { kind: 'join_route'; step: Step }
  | { kind: 'follow'; step: Step; distanceM: number }
  | { kind: 'advance'; step: Step; previousStep: Step; distanceM: number }
  | {
      kind: 'final';
      step: Step;
      previousStep: Step;
      distanceM: number;
      thenStep: Step | null;
    }
  | { kind: 'roundabout_exit'; step: Step }
  | { kind: 'arrived' }
  | { kind: 'notice'; notice: Notice };

/** A recorded clip. The controller chooses the voice and the wording. */
export interface Prompt {
  category: Exclude<PromptCategory, 'preview'>;
  variant: PromptVariant | null;
}

export type AudioItem =
  | { type: 'direction'; direction: Direction }
  | { type: 'prompt'; prompt: Prompt };

export type AudioResult = 'finished' | 'stopped' | 'failed' | 'focus_refused';

export interface AudioQueue {
  current: { id: number; item: AudioItem; deadlineMs: number } | null;
  nextId: number;
  idleSinceMs: number;
  /** While another app has the audio, when to try again. */
  retryAtMs: number | null;
}

export interface Motion {
  fix: LocationFix;
  receivedAtMs: number;
  speedMps: number;
  recentSpeedMps: number;
  /** Zero unless the vehicle is speeding up. */
  accelerationMps2: number;
  /** Null while stationary. */
  headingDeg: number | null;
  /** Null while moving. */
  stationarySinceMs: number | null;
  /** Velocity measured from `anchor`'s predecessor, for a device that reports none. */
  derived: { anchor: LocationFix; speedMps: number; headingDeg: number | null };
}

/** An exit that the vehicle has passed at `speedMps`, and may have missed. */
export interface UnconfirmedExit {
  offsetM: number;
  speedMps: number;
}

export interface Tracking {
  /** The vehicle's offset along the route at the last fix. */
  progressM: number;
  hasJoined: boolean;
  /** The first fix on this route, how far from the line it was, and the progress before it. */
  departure: { point: Point; gapM: number; progressM: number } | null;
  /** The last fix matched far ahead of the prediction, and waits for the next to agree. */
  isJumpPending: boolean;
  /** The last fix suggests a wrong turn that is not yet confirmed. */
  isDiverging: boolean;
  offRouteFixCount: number;
  unconfirmedExit: UnconfirmedExit | null;
  pose: VehiclePose | null;
}

export interface RerouteRequest {
  id: number;
  sentAtMs: number;
  origin: Point;
  headingDeg: number | null;
  speedMps: number;
}

export interface Rerouting {
  /** The latest request. Non-null exactly while the vehicle is off the route. */
  request: RerouteRequest | null;
  nextRequestId: number;
  hasFailed: boolean;
  lastFailureAtMs: number | null;
}

/** What has been said about the next manoeuvre. */
export interface Approach {
  maneuverIndex: number;
  startedAtMs: number;
  /** The driver has no current direction, as at the start or after a phone call. */
  needsFreshDirection: boolean;
  isFollowSpoken: boolean;
  /** The distance to the manoeuvre when the latest advance direction started. */
  advanceSpokenAtM: number | null;
  isFinalSpoken: boolean;
  isRoundaboutExitSpoken: boolean;
}

export interface QueuedPrompt {
  prompt: Prompt;
  dueAtMs: number;
  expiresAtMs: number;
}

export interface Coaching {
  /** Prompts raised by an event. The others are derived from the position. */
  queuedPrompts: readonly QueuedPrompt[];
  lastPromptAtMs: number;
  lastManeuverDoneAtMs: number | null;
  /** The start of the current cruise interval. Null off a motorway. */
  cruiseIntervalStartMs: number | null;
  /** `totals.distanceM` when the last manoeuvre was passed. */
  lastManeuverDistanceM: number;
  /** The last manoeuvre on this route that had a junction or exit prompt. */
  promptedManeuverIndex: number;
  /** The last slip road on this route that had a join prompt. */
  promptedJoinOffsetM: number;
}

export interface DriveTotals {
  distanceM: number;
  motorwayM: number;
  motorwaySegmentCount: number;
  /** The distance driven on the current stretch of motorway. */
  currentMotorwayM: number;
  rerouteCount: number;
  promptCount: number;
}

export interface DriveState {
  timeMs: number;
  startedAtMs: number;
  route: IndexedRoute;
  destination: Point;
  promptFrequency: PromptFrequency;
  isMuted: boolean;
  hasArrived: boolean;
  isGpsLost: boolean;
  /** When the last fix came that was good enough to guide by. */
  lastSignalAtMs: number;
  lastGpsNoticeAtMs: number | null;
  /** Spoken once the channel is free. */
  pendingDirection: Extract<Direction, { kind: 'arrived' | 'notice' }> | null;
  motion: Motion | null;
  /** Consecutive fixes that agree with each other but not with `motion`. */
  outliers: { fix: LocationFix; count: number } | null;
  touchLock: { isEngaged: boolean; slowSinceMs: number | null };
  tracking: Tracking;
  rerouting: Rerouting;
  approach: Approach;
  coaching: Coaching;
  audio: AudioQueue;
  totals: DriveTotals;
}

export type DriveInput =
  | { type: 'location_fix'; fix: LocationFix }
  | { type: 'tick' }
  | { type: 'route_received'; requestId: number; route: Route }
  | { type: 'route_failed'; requestId: number }
  | { type: 'audio_finished'; audioId: number; result: AudioResult }
  | { type: 'audio_interruption'; phase: 'began' | 'ended' }
  | { type: 'mute_changed'; isMuted: boolean };

export type DriveEvent = DriveInput & { timestampMs: number };

export type DriveEffect =
  | { type: 'play_audio'; audioId: number; item: AudioItem }
  | { type: 'stop_audio' }
  | { type: 'release_audio_focus' }
  | { type: 'request_route'; request: RerouteRequest }
  | { type: 'route_applied' }
  | { type: 'arrived' };
