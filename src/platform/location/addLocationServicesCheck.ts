import type { Spec } from '../specs/NativeLocationServices';
import type {
  LocationPermissions,
  LocationPermissionStatus,
} from './LocationPermissions';

/**
 * Android keeps the permission granted while location is switched off for the
 * whole phone. This reports `denied` instead, as iOS does.
 */
export function addLocationServicesCheck(
  permissions: LocationPermissions,
  locationServices: Spec,
): LocationPermissions {
  async function applyLocationSetting(
    status: LocationPermissionStatus,
  ): Promise<LocationPermissionStatus> {
    const isLocationDisabled =
      status === 'granted' && !(await locationServices.isEnabled());
    return isLocationDisabled ? 'denied' : status;
  }

  return {
    ...permissions,
    getStatus: async () => applyLocationSetting(await permissions.getStatus()),
    requestWhileInUse: async () =>
      applyLocationSetting(await permissions.requestWhileInUse()),
    async openSettings() {
      if ((await permissions.getStatus()) === 'granted') {
        await locationServices.openSettings();
      } else {
        await permissions.openSettings();
      }
    },
  };
}
