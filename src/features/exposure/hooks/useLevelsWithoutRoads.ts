import { useQuery } from '@tanstack/react-query';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';
import { useApiClient } from '../../../shared/api/useApiClient';
import { useCurrentPosition } from '../../location/hooks/useCurrentPosition';

// Availability changes over miles, so a position to about 1 km avoids a request per fix.
function roundCoordinate(degrees = 0): number {
  return Number(degrees.toFixed(2));
}

/** The levels whose kind of road is missing near the driver. Empty while unknown. */
export function useLevelsWithoutRoads(): number[] {
  const apiClient = useApiClient();
  const { position } = useCurrentPosition();
  const query = {
    lat: roundCoordinate(position?.point.lat),
    lng: roundCoordinate(position?.point.lng),
  };
  const { data: levels = [] } = useQuery({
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
  });
  return levels
    .filter(level => !level.has_roads_nearby)
    .map(({ level }) => level);
}
