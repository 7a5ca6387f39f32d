import type { ComponentType } from 'react';
import type { AudioFocus } from './audio/AudioFocus';
import type { AudioPlayer } from './audio/AudioPlayer';
import type { SpeechSynthesizer } from './audio/SpeechSynthesizer';
import type { AppleSignIn } from './auth/AppleSignIn';
import type { Billing } from './billing/Billing';
import type { CrashReporter } from './crashReporting/CrashReporter';
import type { BackgroundTask } from './device/BackgroundTask';
import type { Clock } from './device/Clock';
import type { KeepAwake } from './device/KeepAwake';
import type { DocumentPicker } from './files/DocumentPicker';
import type { FileExporter } from './files/FileExporter';
import type { LocationPermissions } from './location/LocationPermissions';
import type { LocationProvider } from './location/LocationProvider';
import type { MapViewProps } from './map/MapView';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { SecureStorage } from './storage/SecureStorage';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface PlatformServices {
  apiBaseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
  appleSignIn: AppleSignIn;
  audioFocus: AudioFocus;
  audioPlayer: AudioPlayer;
  backgroundTask: BackgroundTask;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  documentPicker: DocumentPicker;
  fileExporter: FileExporter;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  locationPermissions: LocationPermissions;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  secureStorage: SecureStorage;
  speechSynthesizer: SpeechSynthesizer;
  MapView: ComponentType<MapViewProps>;
}
