import type { Clock } from '../../src/platform/device/Clock';
import type {
  LocationFix,
  LocationProvider,
} from '../../src/platform/location/LocationProvider';
import type { Point } from '../../src/shared/api/types';
import { MPS_PER_MPH } from '../../src/shared/utils/units';
import { createEmitter } from '../fakes/createEmitter';
import { createSimulatedCar } from '../preview/simulator/simulatedCar';

const FIX_INTERVAL_S = 1;
const ACCURACY_M = 5;

/** A parked car that, once given a speed, drives the route on the driving map. */
export function createRouteSimulator(
  clock: Clock,
  deviceLocationProvider: LocationProvider,
) {
  const car = createSimulatedCar(null);
  const fixes = createEmitter<LocationFix>();
  let requestedSpeedMps = 0;

  function emitFix(): void {
    clock.setTimeout(emitFix, FIX_INTERVAL_S * 1000);
    const speedMps =
      car.move(requestedSpeedMps * FIX_INTERVAL_S) / FIX_INTERVAL_S;
    const point = car.getPoint();
    if (point) {
      fixes.emit({
        point,
        accuracyM: ACCURACY_M,
        speedMps,
        headingDeg: speedMps > 0 ? car.getHeadingDeg() : null,
        timestampMs: clock.getTimeMs(),
      });
    }
  }
  emitFix();

  const locationProvider: LocationProvider = {
    subscribe(listener) {
      // Its fixes are ignored, but iOS suspends a background app that has no real watcher.
      const unsubscribeFromDevice = deviceLocationProvider.subscribe(() => {});
      const unsubscribe = fixes.subscribe(listener);
      return () => {
        unsubscribeFromDevice();
        unsubscribe();
      };
    },
  };

  return {
    locationProvider,
    parkAt: (point: Point) => car.setPath([point]),
    setRouteLine(routeLine: readonly Point[] | null) {
      if (routeLine) {
        car.setPath(routeLine);
      } else {
        requestedSpeedMps = 0;
      }
    },
    setSpeedMph(speedMph: number) {
      requestedSpeedMps = speedMph * MPS_PER_MPH;
    },
    /** Keeps the car `offsetM` to the right of the route until a new route is drawn. */
    deviate: car.setLateralOffset,
  };
}
