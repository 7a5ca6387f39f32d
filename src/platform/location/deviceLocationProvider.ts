import type Geolocation from '@react-native-community/geolocation';
import type { GeolocationResponse } from '@react-native-community/geolocation';
import type { PlatformOSType } from 'react-native';
import type { CrashReporter } from '../crashReporting/CrashReporter';
import type { AppVisibility } from '../device/appVisibility';
import type { CancelTimer, Clock } from '../device/Clock';
import { convertPosition } from './convertPosition';
import type { LocationPermissions } from './LocationPermissions';
import type { LocationFix, LocationProvider } from './LocationProvider';

export interface DeviceLocationProvider extends LocationProvider {
  /** While false, the watcher stops whenever the app leaves the screen. */
  setBackgroundEnabled(isEnabled: boolean): void;
}

interface Dependencies {
  geolocation: Pick<
    typeof Geolocation,
    'setRNConfiguration' | 'watchPosition' | 'clearWatch'
  >;
  os: PlatformOSType;
  permissions: Pick<LocationPermissions, 'getStatus'>;
  appVisibility: AppVisibility;
  clock: Clock;
  crashReporter: CrashReporter;
}

// The library's defaults are low accuracy, a 100 m filter and a 10 s interval.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 0,
};
const MAX_CACHED_POSITION_AGE_MS = 10_000;
const RESTART_DELAY_MS = 15_000;

export function createDeviceLocationProvider({
  geolocation,
  os,
  permissions,
  appVisibility,
  clock,
  crashReporter,
}: Dependencies): DeviceLocationProvider {
  const listeners = new Set<(fix: LocationFix) => void>();
  let isBackgroundEnabled = false;
  let watchId: number | null = null;
  let previousPosition: GeolocationResponse | null = null;
  let cancelRestartTimer: CancelTimer | null = null;

  function configureLibrary(): void {
    geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      locationProvider: 'playServices',
      enableBackgroundLocationUpdates: isBackgroundEnabled,
    });
  }

  function cancelRestart(): void {
    cancelRestartTimer?.();
    cancelRestartTimer = null;
  }

  function handlePosition(position: GeolocationResponse): void {
    // Android stamps fixes with satellite time, which can differ from the device's clock.
    const nowMs = clock.getTimeMs();
    const isCached =
      os === 'ios' && nowMs - position.timestamp > MAX_CACHED_POSITION_AGE_MS;
    // iOS marks an invalid coordinate with a negative accuracy.
    if (isCached || position.coords.accuracy < 0) {
      return;
    }
    cancelRestart();
    const fix = convertPosition(position, previousPosition, nowMs);
    previousPosition = position;
    [...listeners].forEach(listener => listener(fix));
  }

  // An Android watcher that started with location switched off never recovers.
  // iOS recovers by itself, and would suspend an app that stopped in the background.
  function handleError(): void {
    if (os === 'android' && cancelRestartTimer === null) {
      cancelRestartTimer = clock.setTimeout(() => {
        stopWatcher();
        updateWatcher();
      }, RESTART_DELAY_MS);
    }
  }

  function stopWatcher(): void {
    cancelRestart();
    if (watchId !== null) {
      geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  async function updateWatcher(): Promise<void> {
    try {
      const status = await permissions.getStatus();
      const isRequired =
        (status === 'granted' || status === 'approximate') &&
        listeners.size > 0 &&
        (isBackgroundEnabled || appVisibility.isVisible());
      if (isRequired) {
        watchId ??= geolocation.watchPosition(
          handlePosition,
          handleError,
          WATCH_OPTIONS,
        );
      } else {
        stopWatcher();
      }
    } catch (error) {
      crashReporter.captureError(error);
    }
  }

  configureLibrary();
  appVisibility.subscribe(updateWatcher);

  return {
    subscribe(listener) {
      listeners.add(listener);
      updateWatcher();
      return () => {
        listeners.delete(listener);
        updateWatcher();
      };
    },
    setBackgroundEnabled(isEnabled) {
      isBackgroundEnabled = isEnabled;
      configureLibrary();
      updateWatcher();
    },
  };
}
