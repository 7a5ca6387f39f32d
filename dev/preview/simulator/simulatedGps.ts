import type { Clock } from '../../../src/platform/device/Clock';
import type {
  LocationFix,
  LocationProvider,
} from '../../../src/platform/location/LocationProvider';
import { createEmitter } from '../../fakes/createEmitter';
import type { SimulatedCar } from './simulatedCar';

const FIX_INTERVAL_MS = 1000;
const ACCURACY_M = 5;

interface Options {
  car: SimulatedCar;
  getSpeedMps: () => number;
  hasSignal: () => boolean;
}

/** Moves `car` once a second and reports each position as a fix. */
export function startSimulatedGps(
  clock: Clock,
  { car, getSpeedMps, hasSignal }: Options,
): LocationProvider {
  const fixes = createEmitter<LocationFix>();
  let speedMps = 0;

  function reportFix(listener: (fix: LocationFix) => void) {
    const point = car.getPoint();
    if (point && hasSignal()) {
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
      reportFix(fixes.emit);
    }, FIX_INTERVAL_MS);
  }
  scheduleFix();

  return {
    subscribe(listener) {
      const cancelFirstFix = clock.setTimeout(() => reportFix(listener), 0);
      const unsubscribe = fixes.subscribe(listener);
      return () => {
        cancelFirstFix();
        unsubscribe();
      };
    },
  };
}
