import type { PlatformOSType } from 'react-native';
import type * as Permissions from 'react-native-permissions';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import type {
  LocationPermissions,
  LocationPermissionStatus,
} from './LocationPermissions';

type PermissionsLibrary = Pick<
  typeof Permissions,
  | 'check'
  | 'checkLocationAccuracy'
  | 'openSettings'
  | 'request'
  | 'requestMultiple'
  | 'requestNotifications'
>;

const IOS_WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const IOS_ALWAYS = 'ios.permission.LOCATION_ALWAYS';
const ANDROID_FINE = 'android.permission.ACCESS_FINE_LOCATION';
const ANDROID_COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const ANDROID_BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';

const DENIAL_STORAGE_KEY = 'device.isLocationPermissionDenied';

function createIosPermissions(
  library: PermissionsLibrary,
): LocationPermissions {
  async function getStatus(): Promise<LocationPermissionStatus> {
    const status = await library.check(IOS_WHEN_IN_USE);
    if (status !== 'granted') {
      // The library's `denied` means that the dialog can still be shown.
      return status === 'denied' ? 'undetermined' : 'denied';
    }
    const accuracy = await library.checkLocationAccuracy();
    return accuracy === 'full' ? 'granted' : 'approximate';
  }

  return {
    getStatus,
    async requestWhileInUse() {
      await library.request(IOS_WHEN_IN_USE);
      return getStatus();
    },
    requestBackground: async () =>
      (await library.request(IOS_ALWAYS)) === 'granted',
    openSettings: () => library.openSettings(),
  };
}

function createAndroidPermissions(
  library: PermissionsLibrary,
  storage: KeyValueStorage,
): LocationPermissions {
  async function getStatus(): Promise<LocationPermissionStatus> {
    if ((await library.check(ANDROID_FINE)) === 'granted') {
      return 'granted';
    }
    if ((await library.check(ANDROID_COARSE)) === 'granted') {
      return 'approximate';
    }
    // `check` gives the same result before the first request and after a refusal.
    const isDenied = (await storage.getItem(DENIAL_STORAGE_KEY)) !== null;
    return isDenied ? 'denied' : 'undetermined';
  }

  return {
    getStatus,
    async requestWhileInUse() {
      // Android 12 and later ignore a request for fine location alone.
      const statuses = await library.requestMultiple([
        ANDROID_FINE,
        ANDROID_COARSE,
      ]);
      if (statuses[ANDROID_COARSE] === 'granted') {
        // A one-time grant expires, and Android then shows the dialog again.
        await storage.removeItem(DENIAL_STORAGE_KEY);
      } else {
        await storage.setItem(DENIAL_STORAGE_KEY, 'true');
      }
      return getStatus();
    },
    async requestBackground() {
      // For the drive's notification. Asking here keeps the dialog out of a drive.
      await library.requestNotifications();
      const status = await library.request(ANDROID_BACKGROUND);
      // `unavailable` is Android 9 or earlier, which has no separate background permission.
      return status === 'unavailable'
        ? (await getStatus()) === 'granted'
        : status === 'granted';
    },
    openSettings: () => library.openSettings(),
  };
}

export function createDeviceLocationPermissions(
  library: PermissionsLibrary,
  os: PlatformOSType,
  storage: KeyValueStorage,
): LocationPermissions {
  return os === 'ios'
    ? createIosPermissions(library)
    : createAndroidPermissions(library, storage);
}
