import type * as KeepAwakeLibrary from '@sayem314/react-native-keep-awake';
import type { AppVisibility } from './appVisibility';
import type { KeepAwake } from './KeepAwake';

export function createDeviceKeepAwake(
  library: Pick<
    typeof KeepAwakeLibrary,
    'activateKeepAwake' | 'deactivateKeepAwake'
  >,
  appVisibility: AppVisibility,
): KeepAwake {
  let isEnabled = false;

  function applySetting(): void {
    if (isEnabled) {
      library.activateKeepAwake();
    } else {
      library.deactivateKeepAwake();
    }
  }

  // Android keeps the flag on the activity's window, and ignores calls while it has none.
  appVisibility.subscribe(isVisible => {
    if (isVisible) {
      applySetting();
    }
  });

  return {
    setEnabled(value) {
      isEnabled = value;
      applySetting();
    },
  };
}
