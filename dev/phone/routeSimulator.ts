import type { Clock } from '../../src/platform/device/Clock';
import type { LocationProvider } from '../../src/platform/location/LocationProvider';
import type { Point } from '../../src/shared/api/types';
import { MPS_PER_MPH } from '../../src/shared/utils/units';
import { createSimulatedCar } from '../preview/simulator/simulatedCar';
import { startSimulatedGps } from '../preview/simulator/simulatedGps';

/** Simulates a car that follows the route on the driving map once it has a speed. */
export function createRouteSimulator(
  clock: Clock,
  deviceLocationProvider: LocationProvider,
) {
  const car = createSimulatedCar(null);
  let requestedSpeedMps = 0;
  const gps = startSimulatedGps(clock, {
    car,
    getSpeedMps: () => requestedSpeedMps,
    hasSignal: () => true,
  });

  const locationProvider: LocationProvider = {
    subscribe(listener) {
      // Its fixes are ignored, but iOS suspends a background app that has no real watcher.
      const unsubscribeFromDevice = deviceLocationProvider.subscribe(() => {});
      const unsubscribe = gps.subscribe(listener);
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
