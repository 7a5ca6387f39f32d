import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type AudioInterruption = { isInterrupted: boolean };

export interface Spec extends TurboModule {
  /** Ducks other apps' audio. Resolves to false if the system refuses. */
  requestFocus(): Promise<boolean>;
  /** Resolves to false if the system refuses, as iOS does while audio is still stopping. */
  abandonFocus(): Promise<boolean>;
  readonly onInterruption: CodegenTypes.EventEmitter<AudioInterruption>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioFocus');
