import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { Clock } from '../../platform/device/Clock';
import type { ApiClient } from '../api/createApiClient';
import type { SavedPlace } from '../api/types';
import { unwrapResponse } from '../api/unwrapResponse';
import { createCachedEntitlement } from './entitlement';

export const ACCOUNT_QUERY_KEY = 'account';

/** Named as in the server's live updates. */
export const RESOURCES = [
  'profile',
  'entitlement',
  'places',
  'drives',
  'completions',
] as const;

export type Resource = (typeof RESOURCES)[number];

const DRIVE_PAGE_SIZE = 50;

export function getResourceKey(resource: Resource) {
  return [ACCOUNT_QUERY_KEY, resource] as const;
}

/** The server's copy of each resource. Unsent writes are applied on top when it is read. */
export function createAccountQueries(apiClient: ApiClient, clock: Clock) {
  return {
    profile: queryOptions({
      queryKey: getResourceKey('profile'),
      queryFn: () => unwrapResponse(apiClient.GET('/profile')),
    }),
    entitlement: queryOptions({
      queryKey: getResourceKey('entitlement'),
      queryFn: async () =>
        createCachedEntitlement(
          await unwrapResponse(apiClient.GET('/billing/entitlement')),
          clock.getTimeMs(),
        ),
    }),
    places: queryOptions({
      queryKey: getResourceKey('places'),
      queryFn: (): Promise<SavedPlace[]> =>
        unwrapResponse(apiClient.GET('/places')),
    }),
    drives: infiniteQueryOptions({
      queryKey: getResourceKey('drives'),
      queryFn: ({ pageParam }) =>
        unwrapResponse(
          apiClient.GET('/drives', {
            params: { query: { limit: DRIVE_PAGE_SIZE, cursor: pageParam } },
          }),
        ),
      initialPageParam: null as string | null,
      getNextPageParam: page => page.next_cursor,
    }),
    completions: queryOptions({
      queryKey: getResourceKey('completions'),
      queryFn: () => unwrapResponse(apiClient.GET('/exposure/completions')),
    }),
  };
}

export type AccountQueries = ReturnType<typeof createAccountQueries>;
