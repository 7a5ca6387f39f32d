import type { Point, Route, RoutePreference } from '../../shared/api/types';

export interface TripOptions {
  avoidMotorways: boolean;
  avoidTraffic: boolean;
  hasApprovedInstructor: boolean;
}

export interface TripRequest extends TripOptions {
  origin: Point;
  destination: Point;
}

export interface PracticeRequest {
  level: number;
  origin: Point;
  /** Repeats this loop; without it, `seed` picks a new one. */
  polyline: string | undefined;
  seed: number;
  /** The loops already shown, oldest first, which a new one differs from. */
  previousPolylines: string[];
  hasApprovedInstructor: boolean;
}

export type TripRoutes = Record<RoutePreference, Route>;
