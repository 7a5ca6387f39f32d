import type { Route, RoutePreference } from '../../shared/api/types';
import type { NamedPoint } from '../../shared/types/navigation';

/** How the route was made, which decides how a reroute is requested. */
export type RouteSource =
  | {
      kind: 'trip';
      routePreference: RoutePreference;
      avoidMotorways: boolean;
      avoidTraffic: boolean;
    }
  | { kind: 'practice'; level: number }
  | { kind: 'imported' };

/** What Route Preview hands over to start a drive or a route simulation. */
export interface DrivePlan {
  route: Route;
  source: RouteSource;
  destination: NamedPoint;
  hasApprovedInstructor: boolean;
  calmRatingBefore: number | null;
}
