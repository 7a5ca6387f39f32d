import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PlacePrediction, Point } from '../../../shared/api/types';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';
import { useApiClient } from '../../../shared/api/useApiClient';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';

const DEBOUNCE_MS = 150;
const MIN_QUERY_LENGTH = 2;

export type PlaceSearch =
  | { status: 'idle' | 'offline' }
  | { status: 'loading' }
  | { status: 'error'; error: Error; refetch: () => void }
  | { status: 'success'; predictions: PlacePrediction[] };

export function usePlaceSearch(
  text: string,
  nearbyPoint: Point | undefined,
): PlaceSearch {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const query = text.trim();
  const [debouncedQuery, setDebouncedQuery] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, error, isFetching, refetch } = useQuery({
    // `nearbyPoint` is left out, so that a new fix does not reorder the list under a finger.
    queryKey: ['placeSearch', debouncedQuery],
    queryFn: ({ signal }) =>
      unwrapResponse(
        apiClient.GET('/places/search', {
          params: { query: { q: debouncedQuery, ...nearbyPoint } },
          signal,
        }),
      ),
    enabled: isOnline && debouncedQuery.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (!isOnline) {
    return { status: 'offline' };
  }
  if (query.length < MIN_QUERY_LENGTH) {
    return { status: 'idle' };
  }
  const isSettled = query === debouncedQuery && !isFetching;
  if (error && isSettled) {
    return { status: 'error', error, refetch };
  }
  // Earlier predictions stay up while typing, but an earlier empty result does not.
  if (data && (data.length > 0 || isSettled)) {
    return { status: 'success', predictions: data };
  }
  return { status: 'loading' };
}
