import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { LocationPermissionStatus } from '../../platform/location/LocationPermissions';
import { usePlatform } from '../../platform/PlatformContext';

interface LocationPermission {
  /** Null until the device has answered. */
  status: LocationPermissionStatus | null;
  /** Reads the status again, without a system prompt. */
  refreshStatus(): Promise<LocationPermissionStatus>;
  /** Shows the system's While Using prompt. */
  requestPermission(): Promise<LocationPermissionStatus>;
}

// One store, so that an answer given on one screen reaches the screens under it.
const useStatusStore = create<LocationPermissionStatus | null>(() => null);

async function storeStatus(pendingStatus: Promise<LocationPermissionStatus>) {
  const status = await pendingStatus;
  useStatusStore.setState(status);
  return status;
}

export function useLocationPermission(): LocationPermission {
  const { locationPermissions } = usePlatform();
  const status = useStatusStore();

  const refreshStatus = useCallback(
    () => storeStatus(locationPermissions.getStatus()),
    [locationPermissions],
  );
  const requestPermission = useCallback(
    () => storeStatus(locationPermissions.requestWhileInUse()),
    [locationPermissions],
  );

  useEffect(() => {
    refreshStatus();
    // The driver may have changed the permission in the system settings.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshStatus();
      }
    });
    return () => subscription.remove();
  }, [refreshStatus]);

  return { status, refreshStatus, requestPermission };
}
