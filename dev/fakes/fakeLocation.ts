import type {
  LocationPermissions,
  LocationPermissionStatus,
} from '../../src/platform/location/LocationPermissions';
import type {
  LocationFix,
  LocationProvider,
} from '../../src/platform/location/LocationProvider';
import { createEmitter } from './createEmitter';

interface FakeLocationProvider extends LocationProvider {
  emit(fix: LocationFix): void;
  getListenerCount(): number;
}

export function createFakeLocationProvider(): FakeLocationProvider {
  return createEmitter<LocationFix>();
}

interface FakeLocationPermissions extends LocationPermissions {
  status: LocationPermissionStatus;
  /** The answer to the system dialog, which appears only while `status` is undetermined. */
  dialogResult: LocationPermissionStatus;
  openSettingsCount: number;
}

export function createFakeLocationPermissions(
  status: LocationPermissionStatus = 'granted',
): FakeLocationPermissions {
  const permissions: FakeLocationPermissions = {
    status,
    dialogResult: 'granted',
    openSettingsCount: 0,
    getStatus: async () => permissions.status,
    async requestWhileInUse() {
      if (permissions.status === 'undetermined') {
        permissions.status = permissions.dialogResult;
      }
      return permissions.status;
    },
    requestBackground: async () => permissions.status === 'granted',
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
