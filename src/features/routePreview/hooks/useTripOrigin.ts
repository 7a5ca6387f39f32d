import { useEffect, useState } from 'react';
import { usePlatform } from '../../../platform/PlatformContext';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import type { NamedPoint } from '../../../shared/types/navigation';
import { getDistanceM } from '../../../shared/utils/geo';
import {
  useCurrentPosition,
  type CurrentPosition,
} from '../../location/hooks/useCurrentPosition';

export type TripOrigin = Omit<CurrentPosition, 'source'> & {
  source: CurrentPosition['source'] | 'selected';
};

/** Below this, a new fix does not plan the route again. */
const REPLAN_DISTANCE_M = 150;
const FIRST_FIX_TIMEOUT_MS = 2000;

function shouldReplan(origin: CurrentPosition | null, next: CurrentPosition) {
  return (
    origin === null ||
    (next.source === 'live' && origin.source !== 'live') ||
    getDistanceM(origin.point, next.point) > REPLAN_DISTANCE_M
  );
}

export function useTripOrigin(selectedOrigin: NamedPoint | undefined) {
  const { clock } = usePlatform();
  const { status } = useLocationPermission();
  const { position, error, refetch } = useCurrentPosition();
  const [plannedOrigin, setPlannedOrigin] = useState<CurrentPosition | null>(
    null,
  );
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(
    () => clock.setTimeout(() => setHasTimedOut(true), FIRST_FIX_TIMEOUT_MS),
    [clock],
  );

  // A fix is usually a second away, which beats showing a fallback route first.
  const isWaitingForFix =
    status === 'granted' && position?.source !== 'live' && !hasTimedOut;
  if (position && !isWaitingForFix && shouldReplan(plannedOrigin, position)) {
    setPlannedOrigin(position);
  }

  const origin: TripOrigin | null = selectedOrigin
    ? {
        point: selectedOrigin.point,
        name: selectedOrigin.label,
        source: 'selected',
      }
    : plannedOrigin;
  return { origin, error: origin ? null : error, refetch };
}
