import type { VehiclePose } from '../../../platform/map/MapView';
import type { Point, Step, StressEvent } from '../../../shared/api/types';
import type { NamedPoint } from '../../../shared/types/navigation';
import type { DisplayDistance } from '../text/distanceText';

/** Listed in order of precedence: only the first that applies is reported. */
export type GuidanceStatus =
  | 'weak_gps'
  /** Off the route, and the last request failed. The old line stays and the request is retried. */
  | 'reroute_failed'
  | 'rerouting'
  /** Not yet on the line, as when leaving a car park. */
  | 'joining_route'
  | 'arriving'
  | 'on_route';

export interface TimelineItem {
  id: string;
  /** 0 at the start of the route and 1 at the destination, like `routeProgress`. */
  routeFraction: number;
  step: Step;
  hasStressEvent: boolean;
}

export type AheadChip =
  | { kind: 'stress_event'; stressEventType: StressEvent['type'] }
  | { kind: 'motorway' }
  /** The road after the next manoeuvre has no other for `mileCount` whole miles. */
  | { kind: 'quiet_stretch'; mileCount: number };

export interface SimulationView {
  /** The stress event being approached, or null after the last. */
  stressEventIndex: number | null;
  stressEventCount: number;
  canSkipToPrevious: boolean;
  canSkipToNext: boolean;
  isPaused: boolean;
}

/** What the Drive screen shows. A field keeps its reference until its value changes. */
export interface DriveView {
  /** After `ended`, the other fields keep their last values until the next drive. */
  status: 'idle' | 'active' | 'ended';
  /** Null for a route simulation, which records no drive. */
  driveId: string | null;
  /** Null for a real drive. */
  simulation: SimulationView | null;
  guidanceStatus: GuidanceStatus;
  destination: NamedPoint | null;
  routeLine: readonly Point[];
  stressEvents: readonly StressEvent[];
  vehicle: VehiclePose | null;
  /** Null while off the route. */
  nextStep: Step | null;
  /** The step after `nextStep`, when it follows within about half a mile. */
  thenStep: Step | null;
  /** To the manoeuvre or, while on a roundabout, to its exit. */
  stepDistance: DisplayDistance | null;
  /** From 0 to 1. */
  stepProgress: number;
  /** Empty until the manoeuvre is near, and where lanes are not mapped. */
  lanes: Step['lanes'];
  speedMph: number | null;
  speedLimitMph: number | null;
  /** Rounded to the minute. */
  etaMs: number;
  /** Rounded to the minute. */
  remainingDurationS: number;
  /** Rounded to a tenth of a mile. */
  remainingDistanceM: number;
  /** From 0 to 1. */
  routeProgress: number;
  /** At most three, far enough apart not to overlap. */
  timelineItems: readonly TimelineItem[];
  /** At most two. */
  aheadChips: readonly AheadChip[];
  promptCaption: string | null;
  isMuted: boolean;
  isTouchLocked: boolean;
  /** A drive that was interrupted when the app was killed, and can still be resumed. */
  resumableDrive: { destinationLabel: string } | null;
}

export const EMPTY_MANEUVER_VIEW = {
  nextStep: null,
  thenStep: null,
  stepDistance: null,
  stepProgress: 0,
  lanes: [],
  aheadChips: [],
} satisfies Partial<DriveView>;

export const IDLE_DRIVE_VIEW: DriveView = {
  ...EMPTY_MANEUVER_VIEW,
  status: 'idle',
  driveId: null,
  simulation: null,
  guidanceStatus: 'on_route',
  destination: null,
  routeLine: [],
  stressEvents: [],
  vehicle: null,
  speedMph: null,
  speedLimitMph: null,
  etaMs: 0,
  remainingDurationS: 0,
  remainingDistanceM: 0,
  routeProgress: 0,
  timelineItems: [],
  promptCaption: null,
  isMuted: false,
  isTouchLocked: false,
  resumableDrive: null,
};
