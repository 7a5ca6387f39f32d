import type {
  LocationFix,
  LocationProvider,
} from '../../../src/platform/location/LocationProvider';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import type { SimulatedCar } from './simulatedCar';

const FIX_INTERVAL_MS = 1000;
const ACCURACY_M = 5;

interface Options {
  car: SimulatedCar;
  getSpeedMps: () => number;
  hasSignal: () => boolean;
}

/** Moves `car` once a second and reports its position, which is all that the app sees of it. */
export function startSimulatedGps(
  { clock, locationProvider, locationPermissions }: FakePlatform,
  { car, getSpeedMps, hasSignal }: Options,
): LocationProvider {
  let speedMps = 0;

  function reportFix(listener: (fix: LocationFix) => void) {
    const point = car.getPoint();
    if (point && hasSignal() && locationPermissions.status === 'granted') {
      listener({
        point,
        accuracyM: ACCURACY_M,
        speedMps,
        headingDeg: speedMps > 0 ? car.getHeadingDeg() : null,
        timestampMs: clock.getTimeMs(),
      });
    }
  }

  function scheduleFix() {
    clock.setTimeout(() => {
      scheduleFix();
      const intervalS = FIX_INTERVAL_MS / 1000;
      speedMps = car.move(getSpeedMps() * intervalS) / intervalS;
      reportFix(locationProvider.emit);
    }, FIX_INTERVAL_MS);
  }
  scheduleFix();

  return {
    subscribe(listener) {
      const cancelFirstFix = clock.setTimeout(() => reportFix(listener), 0);
      const unsubscribe = locationProvider.subscribe(listener);
      return () => {
        cancelFirstFix();
        unsubscribe();
      };
    },
  };
}
