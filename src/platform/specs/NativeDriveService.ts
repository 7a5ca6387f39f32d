import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** The Android foreground service. The module is null on iOS. */
export interface Spec extends TurboModule {
  /** Rejects without location permission, or if the app is in the background. */
  startService(taskName: string, title: string, body: string): Promise<void>;
  stopService(): void;
}

export default TurboModuleRegistry.get<Spec>('DriveService');
