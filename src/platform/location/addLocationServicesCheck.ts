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
  async function applySwitch(
    status: LocationPermissionStatus,
  ): Promise<LocationPermissionStatus> {
    const isSwitchedOff =
      status === 'granted' && !(await locationServices.isEnabled());
    return isSwitchedOff ? 'denied' : status;
  }

  return {
    ...permissions,
    getStatus: async () => applySwitch(await permissions.getStatus()),
    requestWhileInUse: async () =>
      applySwitch(await permissions.requestWhileInUse()),
    async openSettings() {
      if ((await permissions.getStatus()) === 'granted') {
        await locationServices.openSettings();
      } else {
        await permissions.openSettings();
      }
    },
  };
}
