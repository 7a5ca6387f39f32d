import type { Point } from '../../shared/api/types';
import type { Unsubscribe } from '../../shared/types/subscription';

export interface LocationFix {
  point: Point;
  accuracyM: number;
  /** Null when the device does not know it. */
  speedMps: number | null;
  /** Course over the ground, clockwise from north. Null when unknown. */
  headingDeg: number | null;
  /** On the same time base as `Clock.getTimeMs`. */
  timestampMs: number;
}

export interface LocationProvider {
  /** Delivers about one fix a second. All subscribers share one device watcher. */
  subscribe(listener: (fix: LocationFix) => void): Unsubscribe;
}
