import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Point } from '../../../shared/api/types';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';
import { useApiClient } from '../../../shared/api/useApiClient';
import { useSavedPlaces } from '../../places/hooks/useSavedPlaces';
import { useDevicePosition } from './useDevicePosition';

export interface CurrentPosition {
  point: Point;
  source: 'live' | 'last_known' | 'saved_place' | 'coverage';
  /** The saved place's label, or the settlement at the centre of the road data. */
  name: string | null;
}

interface CurrentPositionResult {
  /** Null while loading, and when even the road data's centre cannot be fetched. */
  position: CurrentPosition | null;
  error: Error | null;
  refetch: () => void;
}

/** The best position available, in the order of `CurrentPosition.source`. */
export function useCurrentPosition(): CurrentPositionResult {
  const apiClient = useApiClient();
  const { point, isLive, isLoading } = useDevicePosition();
  const savedPlaces = useSavedPlaces();
  const [savedPlace] = savedPlaces.places;

  const {
    data: coverage,
    error,
    refetch,
  } = useQuery({
    queryKey: ['coverage'],
    queryFn: ({ signal }) =>
      unwrapResponse(apiClient.GET('/route/coverage', { signal })),
    enabled: !isLoading && !savedPlaces.isLoading && !point && !savedPlace,
    staleTime: Infinity,
  });

  const position = useMemo((): CurrentPosition | null => {
    if (point) {
      return { point, source: isLive ? 'live' : 'last_known', name: null };
    }
    if (isLoading) {
      return null;
    }
    if (savedPlace) {
      const { lat, lng, label } = savedPlace;
      return { point: { lat, lng }, source: 'saved_place', name: label };
    }
    return coverage
      ? { point: coverage.center, source: 'coverage', name: coverage.name }
      : null;
  }, [coverage, isLive, isLoading, point, savedPlace]);

  return { position, error: position ? null : error, refetch };
}
