import type { ApiClient } from '../../../shared/api/createApiClient';
import type { Point, Route } from '../../../shared/api/types';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';
import { encodePolyline } from '../../../shared/utils/polyline';
import type { RerouteRequest } from '../engine/types';
import type { DrivePlan } from '../types';

/** A trip gets a new route to its destination. Any other drive rejoins `remainingPoints`. */
export function requestReroute(
  apiClient: ApiClient,
  { source, destination, hasApprovedInstructor }: DrivePlan,
  request: RerouteRequest,
  remainingPoints: readonly Point[],
): Promise<Route> {
  const common = {
    origin: request.origin,
    heading_deg: request.headingDeg,
    speed_mps: request.speedMps,
    has_approved_instructor: hasApprovedInstructor,
  };
  if (source.kind === 'trip') {
    const body = {
      ...common,
      destination: destination.point,
      avoid_motorways: source.avoidMotorways,
      avoid_traffic: source.avoidTraffic,
      route_preference: source.routePreference,
    };
    return unwrapResponse(apiClient.POST('/route', { body }));
  }
  const body = {
    ...common,
    remaining_polyline: encodePolyline(remainingPoints),
    level: source.kind === 'practice' ? source.level : null,
  };
  return unwrapResponse(apiClient.POST('/route/rejoin', { body }));
}
