import type { GeolocationResponse } from '@react-native-community/geolocation';
import type { Point } from '../../shared/api/types';
import { getBearingDeg, getDistanceM } from '../../shared/utils/geo';
import type { LocationFix } from './LocationProvider';

// Outside these limits, the displacement between two fixes is mostly noise.
const MAX_DERIVATION_ACCURACY_M = 20;
const MIN_DERIVATION_INTERVAL_S = 0.5;
const MAX_DERIVATION_INTERVAL_S = 5;
const MIN_HEADING_DISTANCE_M = 3;

type Motion = Pick<LocationFix, 'speedMps' | 'headingDeg'>;

function getPoint({ coords }: GeolocationResponse): Point {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Both platforms report an unknown speed or heading as a negative number. */
function getKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function deriveMotion(
  previous: GeolocationResponse,
  current: GeolocationResponse,
): Motion | null {
  const intervalS = (current.timestamp - previous.timestamp) / 1000;
  if (
    intervalS < MIN_DERIVATION_INTERVAL_S ||
    intervalS > MAX_DERIVATION_INTERVAL_S ||
    previous.coords.accuracy > MAX_DERIVATION_ACCURACY_M ||
    current.coords.accuracy > MAX_DERIVATION_ACCURACY_M
  ) {
    return null;
  }
  const distanceM = getDistanceM(getPoint(previous), getPoint(current));
  return {
    speedMps: distanceM / intervalS,
    headingDeg:
      distanceM >= MIN_HEADING_DISTANCE_M
        ? getBearingDeg(getPoint(previous), getPoint(current))
        : null,
  };
}

/** Derives a speed or heading that `position` lacks from `previous`. */
export function convertPosition(
  position: GeolocationResponse,
  previous: GeolocationResponse | null,
  timestampMs: number,
): LocationFix {
  const { accuracy, speed, heading } = position.coords;
  const derived = previous && deriveMotion(previous, position);
  return {
    point: getPoint(position),
    accuracyM: accuracy,
    speedMps: getKnownValue(speed) ?? derived?.speedMps ?? null,
    headingDeg: getKnownValue(heading) ?? derived?.headingDeg ?? null,
    timestampMs,
  };
}
