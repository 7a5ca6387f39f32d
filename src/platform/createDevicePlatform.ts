import Speech from '@mhpdev/react-native-speech';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import * as KeepAwake from '@sayem314/react-native-keep-awake';
import * as Sentry from '@sentry/react-native';
import { AppRegistry, Platform } from 'react-native';
import Config from 'react-native-config';
import * as Permissions from 'react-native-permissions';
import Sound from 'react-native-sound';
import { createDeviceAudioFocus } from './audio/deviceAudioFocus';
import { createDeviceAudioPlayer } from './audio/deviceAudioPlayer';
import { createDeviceSpeechSynthesizer } from './audio/deviceSpeechSynthesizer';
import { deviceAppleSignIn } from './auth/deviceAppleSignIn';
import { createStoreBilling } from './billing/storeBilling';
import { startSentryCrashReporter } from './crashReporting/sentryCrashReporter';
import { appVisibility } from './device/appVisibility';
import { createDeviceBackgroundTask } from './device/deviceBackgroundTask';
import { createDeviceKeepAwake } from './device/deviceKeepAwake';
import { systemClock as clock } from './device/systemClock';
import { deviceDocumentPicker, deviceFileExporter } from './files/deviceFiles';
import { addLocationServicesCheck } from './location/addLocationServicesCheck';
import { createDeviceLocationPermissions } from './location/deviceLocationPermissions';
import { createDeviceLocationProvider } from './location/deviceLocationProvider';
import { GoogleMapView } from './map/GoogleMapView';
import { createDeviceNetworkMonitor } from './network/deviceNetworkMonitor';
import { parseApiBaseUrl } from './parseApiBaseUrl';
import type { PlatformServices } from './PlatformServices';
import NativeAudioFocus from './specs/NativeAudioFocus';
import NativeBilling from './specs/NativeBilling';
import NativeDriveService from './specs/NativeDriveService';
import NativeLocationServices from './specs/NativeLocationServices';
import { keychainStorage } from './storage/keychainStorage';

/** Starts crash reporting and creates the phone's adapters. Call it once. */
export function createDevicePlatform(): PlatformServices {
  const crashReporter = startSentryCrashReporter(Sentry, Config.SENTRY_DSN);
  const apiBaseUrl = parseApiBaseUrl(Config.API_BASE_URL, !__DEV__);
  const os = Platform.OS;
  const keyValueStorage = createAsyncStorage('steadyway');
  const locationPermissions = createDeviceLocationPermissions(
    Permissions,
    os,
    keyValueStorage,
  );
  const locationProvider = createDeviceLocationProvider({
    geolocation: Geolocation,
    os,
    permissions: locationPermissions,
    appVisibility,
    clock,
    crashReporter,
  });

  return {
    apiBaseUrl,
    fetch: request => fetch(request),
    createWebSocket: url => new WebSocket(url),
    appleSignIn: deviceAppleSignIn,
    audioFocus: createDeviceAudioFocus(NativeAudioFocus, clock),
    audioPlayer: createDeviceAudioPlayer(Sound, os, clock),
    backgroundTask: createDeviceBackgroundTask(
      NativeDriveService ?? null,
      AppRegistry,
      locationProvider,
    ),
    billing: createStoreBilling(NativeBilling, os),
    clock,
    crashReporter,
    documentPicker: deviceDocumentPicker,
    fileExporter: deviceFileExporter,
    keepAwake: createDeviceKeepAwake(KeepAwake, appVisibility),
    keyValueStorage,
    locationPermissions: NativeLocationServices
      ? addLocationServicesCheck(locationPermissions, NativeLocationServices)
      : locationPermissions,
    locationProvider,
    networkMonitor: createDeviceNetworkMonitor(NetInfo, apiBaseUrl),
    secureStorage: keychainStorage,
    speechSynthesizer: createDeviceSpeechSynthesizer(
      Speech,
      os,
      clock,
      crashReporter,
    ),
    MapView: GoogleMapView,
  };
}
