import { QueryClient } from '@tanstack/react-query';
import { ACCOUNT_QUERY_KEY } from './accountQueries';

/** Live updates invalidate sooner. This bounds staleness while the socket is down. */
const RESOURCE_STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once and its screen says so, instead of pausing.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults([ACCOUNT_QUERY_KEY], {
    gcTime: Infinity,
    staleTime: RESOURCE_STALE_TIME_MS,
  });
  return queryClient;
}
