import type { LocationPermissionStatus } from '../../../src/platform/location/LocationPermissions';
import type { PurchaseProof } from '../../../src/platform/billing/Billing';
import type { Point } from '../../../src/shared/api/types';
import type { DevServerClient } from '../../fakes/devServerClient';
import type { StoreOutcome } from '../../fakes/fakeBilling';

const STORAGE_KEY = 'simulator:device-state';

/** What the control panel and the browser tests can change. */
export interface DeviceSettings {
  isOnline: boolean;
  isGpsEnabled: boolean;
  locationPermission: LocationPermissionStatus;
  /** The answer to the system's location dialog. */
  permissionDialogResult: LocationPermissionStatus;
  storeOutcome: StoreOutcome;
  /** Simulated seconds per real second. At 0 the clock moves only when advanced. */
  timeScale: number;
  speedMph: number;
}

/** Everything outside the app that survives a restart of the app. */
export interface DeviceState extends DeviceSettings {
  /** Null if the dev server could not supply a start point; there are then no fixes. */
  point: Point | null;
  timeMs: number;
  subscription: PurchaseProof | null;
}

async function fetchStartPoint(devServer: DevServerClient) {
  try {
    const [startPoint] = await devServer.getStartPoints();
    return startPoint ? { lat: startPoint.lat, lng: startPoint.lng } : null;
  } catch (error) {
    console.warn('Could not load the start points', error);
    return null;
  }
}

export async function loadDeviceState(
  initialState: Partial<DeviceState>,
  devServer: DevServerClient,
): Promise<DeviceState> {
  const savedState = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '{}',
  ) as Partial<DeviceState>;
  const state: DeviceState = {
    isOnline: true,
    isGpsEnabled: true,
    locationPermission: 'undetermined',
    permissionDialogResult: 'granted',
    storeOutcome: 'succeed',
    timeScale: 1,
    speedMph: 30,
    point: null,
    timeMs: 0,
    subscription: null,
    ...initialState,
    ...savedState,
  };
  return {
    ...state,
    point: state.point ?? (await fetchStartPoint(devServer)),
    // A scaled clock runs ahead of real time, and must not go back on a reload.
    timeMs: Math.max(state.timeMs, initialState.timeMs ?? Date.now()),
  };
}

export function saveDeviceState(state: DeviceState) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}
