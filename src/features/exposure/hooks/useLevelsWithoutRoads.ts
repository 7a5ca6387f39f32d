import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';
import { useApiClient } from '../../../shared/api/useApiClient';
import { useCurrentPosition } from '../../location/hooks/useCurrentPosition';

// Availability changes over miles, so a position to about 1 km avoids a request per fix.
function roundCoordinate(degrees = 0): number {
  return Number(degrees.toFixed(2));
}

export interface LevelsWithoutRoads {
  levelsWithoutRoads: number[];
  /** `unchecked` when the request failed, or the driver's position is unknown. */
  status: 'pending' | 'unchecked' | 'checked';
}

/** The levels whose kind of road is missing near the driver. */
export function useLevelsWithoutRoads(): LevelsWithoutRoads {
  const apiClient = useApiClient();
  const { position, error: positionError } = useCurrentPosition();
  const query = {
    lat: roundCoordinate(position?.point.lat),
    lng: roundCoordinate(position?.point.lng),
  };
  const {
    data: levels = [],
    isPending,
    isSuccess,
  } = useQuery({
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
  const levelsWithoutRoads = levels
    .filter(level => !level.has_roads_nearby)
    .map(({ level }) => level);
  if (isPending && !positionError) {
    return { levelsWithoutRoads, status: 'pending' };
  }
  const isChecked = isSuccess && position?.source !== 'coverage';
  return { levelsWithoutRoads, status: isChecked ? 'checked' : 'unchecked' };
}
