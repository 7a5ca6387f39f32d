import { skipToken, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../../../shared/api/createApiClient';
import { useApiClient } from '../../../shared/api/useApiClient';

/**
 * `data` always answers the current `request`: it is undefined from the moment
 * that the request changes, so an outdated route can never be started.
 */
export function useRouteQuery<Request, Result>(
  fetchRoute: (
    apiClient: ApiClient,
    request: Request,
    signal: AbortSignal,
  ) => Promise<Result>,
  request: Request | null,
) {
  const apiClient = useApiClient();
  const { data, error, refetch } = useQuery({
    queryKey: ['route', request],
    queryFn: request
      ? ({ signal }) => fetchRoute(apiClient, request, signal)
      : skipToken,
    // A route must not change under the driver, nor outlive its preview.
    staleTime: Infinity,
    gcTime: 0,
  });
  return { data, error, refetch };
}
