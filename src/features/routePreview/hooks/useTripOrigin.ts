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
  const { clock, crashReporter } = usePlatform();
  const { status, requestPermission } = useLocationPermission();
  const { position, error, refetch } = useCurrentPosition();
  const [plannedOrigin, setPlannedOrigin] = useState<CurrentPosition | null>(
    null,
  );
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(
    () => clock.setTimeout(() => setHasTimedOut(true), FIRST_FIX_TIMEOUT_MS),
    [clock],
  );

  // Asking now, not at Start, lets the first route begin where the driver is.
  const shouldRequestPermission = status === 'undetermined' && !selectedOrigin;
  useEffect(() => {
    if (shouldRequestPermission) {
      requestPermission().catch(crashReporter.captureError);
    }
  }, [crashReporter, requestPermission, shouldRequestPermission]);

  // A fix is usually a second away, which beats showing a fallback route first.
  const canReceiveFix = status === 'granted' || status === 'undetermined';
  const isWaitingForFix =
    canReceiveFix && position?.source !== 'live' && !hasTimedOut;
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
