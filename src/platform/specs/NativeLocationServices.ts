import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Android's system-wide location switch. The module is null on iOS. */
export interface Spec extends TurboModule {
  isEnabled(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('LocationServices');
