import type { Point } from '../../../src/shared/api/types';
import { MPS_PER_MPH } from '../../../src/shared/utils/units';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { recordAudioLog, type AudioLogEntry } from './audioLog';
import { createClockDriver } from './clockDriver';
import type { DeviceSettings, DeviceState } from './deviceState';
import { findDetour } from './findDetour';
import { createSimulatedCar } from './simulatedCar';
import { startSimulatedGps } from './simulatedGps';
import type { TrackedFetch } from './trackedFetch';

/** Each but the first is met only by something that happens after the wait begins. */
export type StopCondition =
  | { routeDistanceM: number }
  | { audioStarts: AudioLogEntry['category'] }
  | { event: 'route_changed' | 'drive_ended' };

/** Simulates the car, the clock and the device state. */
export function createSimulator(
  fakes: FakePlatform,
  requests: TrackedFetch,
  initialState: DeviceState,
) {
  const { billing, clock, locationPermissions, networkMonitor } = fakes;
  const { isGpsEnabled, speedMph, timeScale } = initialState;
  let settings = { isGpsEnabled, speedMph, timeScale };
  let routeLine: readonly Point[] | null = null;
  let isMoving = false;

  const car = createSimulatedCar(initialState.point);
  const getAudioLog = recordAudioLog(fakes.audio, car);
  const clockDriver = createClockDriver(
    clock,
    requests,
    () => settings.timeScale,
  );
  const locationProvider = startSimulatedGps(clock, {
    car,
    getSpeedMps: () => (isMoving ? settings.speedMph * MPS_PER_MPH : 0),
    hasSignal: () =>
      settings.isGpsEnabled && locationPermissions.status === 'granted',
  });

  function getState(): DeviceState {
    return {
      ...settings,
      isOnline: networkMonitor.isOnline(),
      locationPermission: locationPermissions.status,
      permissionDialogResult: locationPermissions.dialogResult,
      storeOutcome: billing.outcome,
      subscription: billing.subscription,
      point: car.getPoint(),
      timeMs: clock.getTimeMs(),
    };
  }

  function updateSettings(changes: Partial<DeviceSettings>) {
    const state = { ...getState(), ...changes };
    settings = {
      isGpsEnabled: state.isGpsEnabled,
      speedMph: state.speedMph,
      timeScale: state.timeScale,
    };
    billing.outcome = state.storeOutcome;
    locationPermissions.dialogResult = state.permissionDialogResult;
    if (state.isOnline !== networkMonitor.isOnline()) {
      networkMonitor.setOnline(state.isOnline);
    }
    if (state.locationPermission !== locationPermissions.status) {
      locationPermissions.status = state.locationPermission;
      // On a phone the driver now returns from system settings, and the app becomes active.
      document.dispatchEvent(new Event('visibilitychange'));
    }
  }

  function createPredicate(condition: StopCondition): () => boolean {
    if ('routeDistanceM' in condition) {
      return () => car.getPathDistanceM() >= condition.routeDistanceM;
    }
    if ('audioStarts' in condition) {
      const startIndex = getAudioLog().length;
      return () =>
        getAudioLog()
          .slice(startIndex)
          .some(({ category }) => category === condition.audioStarts);
    }
    const initialRouteLine = routeLine;
    return condition.event === 'drive_ended'
      ? () => routeLine === null
      : () => routeLine !== null && routeLine !== initialRouteLine;
  }

  billing.subscription = initialState.subscription;
  updateSettings(initialState);

  return {
    locationProvider,
    getState,
    updateSettings,
    getAudioLog,
    getCarStatus: () => ({
      isMoving,
      hasRoute: routeLine !== null,
      routeDistanceM: car.getPathDistanceM(),
    }),
    getRouteLine: () => routeLine,
    /** Called by the map. The driver follows each new route that it shows. */
    setRouteLine(line: readonly Point[] | null) {
      // A line that only lost its driven part keeps the same last point object.
      if (line?.at(-1) === routeLine?.at(-1)) {
        return;
      }
      routeLine = line;
      isMoving &&= line !== null;
      if (line) {
        car.setPath(line);
      }
    },
    placeCar: (point: Point) => car.setPath([point]),
    setMoving(value: boolean) {
      isMoving = value;
    },
    /** Skips along the route between two fixes, as after a tunnel. */
    jumpAhead: car.move,
    /** Keeps the car `offsetM` to the right of its route, until a new route is drawn. */
    deviate: car.setLateralOffset,
    /** Leaves the route at a real junction ahead. Resolves to false if there is none. */
    async takeWrongTurn(): Promise<boolean> {
      const origin = car.getPoint();
      const authorization = requests.getAuthorization();
      if (!origin || !routeLine || !authorization) {
        return false;
      }
      const headingDeg = car.getHeadingDeg();
      const detour = await findDetour({
        origin,
        headingDeg,
        routeLine,
        authorization,
      });
      if (detour) {
        car.setPath(detour);
        isMoving = true;
      }
      return detour !== null;
    },
    /** Steps the clock as fast as possible. Resolves to whether `condition` was met. */
    advanceClock: (maxDurationMs: number, condition?: StopCondition) =>
      clockDriver.advanceUntil(
        condition ? createPredicate(condition) : () => false,
        maxDurationMs,
      ),
    approvePendingPurchase: billing.approvePendingPurchase,
    getDeviceStatus: () => ({
      isKeptAwake: fakes.keepAwake.isEnabled,
      isBackgroundTaskRunning: fakes.backgroundTask.isRunning,
      isAudioFocusHeld: fakes.audioFocus.isHeld,
      openSettingsCount: locationPermissions.openSettingsCount,
    }),
  };
}

export type Simulator = ReturnType<typeof createSimulator>;

declare global {
  interface Window {
    /** Set by the phone page, for the control panel and the browser tests. */
    simulator?: Simulator;
  }
}
