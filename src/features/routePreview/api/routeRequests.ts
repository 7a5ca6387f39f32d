import type { ApiClient } from '../../../shared/api/createApiClient';
import type { Route, RoutePreference } from '../../../shared/api/types';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';
import type { PracticeRequest, TripRequest, TripRoutes } from '../types';

export async function fetchTripRoutes(
  apiClient: ApiClient,
  request: TripRequest,
  signal: AbortSignal,
): Promise<TripRoutes> {
  const fetchRoute = (routePreference: RoutePreference) =>
    unwrapResponse(
      apiClient.POST('/route', {
        body: {
          origin: request.origin,
          destination: request.destination,
          avoid_motorways: request.avoidMotorways,
          avoid_traffic: request.avoidTraffic,
          has_approved_instructor: request.hasApprovedInstructor,
          route_preference: routePreference,
        },
        signal,
      }),
    );
  const [lowStress, fastest] = await Promise.all([
    fetchRoute('low_stress'),
    fetchRoute('fastest'),
  ]);
  return { low_stress: lowStress, fastest };
}

export function fetchPracticeRoute(
  apiClient: ApiClient,
  {
    level,
    origin,
    polyline,
    seed,
    previousPolylines,
    hasApprovedInstructor,
  }: PracticeRequest,
  signal: AbortSignal,
): Promise<Route> {
  const body = { level, has_approved_instructor: hasApprovedInstructor };
  return polyline === undefined
    ? unwrapResponse(
        apiClient.POST('/route/practice', {
          body: {
            ...body,
            origin,
            seed,
            previous_polylines: previousPolylines,
          },
          signal,
        }),
      )
    : unwrapResponse(
        apiClient.POST('/route/practice/repeat', {
          body: { ...body, polyline },
          signal,
        }),
      );
}
