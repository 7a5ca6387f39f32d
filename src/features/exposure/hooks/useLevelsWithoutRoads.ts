import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';
import { useApiClient } from '../../../shared/api/useApiClient';
import { useCurrentPosition } from '../../location/hooks/useCurrentPosition';

// Availability changes over miles, so a position to about 1 km avoids a request per fix.
function roundCoordinate(degrees = 0): number {
  return Number(degrees.toFixed(2));
}

export interface LevelsWithoutRoads {
  /** Empty unless `status` is `success`. */
  levelsWithoutRoads: number[];
  status: 'pending' | 'error' | 'success';
}

/** The levels whose kind of road is missing near the driver. */
export function useLevelsWithoutRoads(): LevelsWithoutRoads {
  const apiClient = useApiClient();
  const { position, error: positionError } = useCurrentPosition();
  const query = {
    lat: roundCoordinate(position?.point.lat),
    lng: roundCoordinate(position?.point.lng),
  };
  const { data: levels = [], status } = useQuery({
    queryKey: ['levelAvailability', query],
    queryFn: ({ signal }) =>
      unwrapResponse(
        apiClient.GET('/route/practice/availability', {
          params: { query },
          signal,
        }),
      ),
    enabled: position !== null,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return {
    levelsWithoutRoads: levels
      .filter(level => !level.has_roads_nearby)
      .map(({ level }) => level),
    status: positionError ? 'error' : status,
  };
}
