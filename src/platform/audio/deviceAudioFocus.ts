import type { Spec } from '../specs/NativeAudioFocus';
import type { AudioFocus } from './AudioFocus';

export function createDeviceAudioFocus(nativeModule: Spec): AudioFocus {
  return {
    request: () => nativeModule.requestFocus(),
    release: () => nativeModule.abandonFocus(),
    subscribeToInterruptions(listener) {
      const subscription = nativeModule.onInterruption(({ isInterrupted }) =>
        listener(isInterrupted ? 'began' : 'ended'),
      );
      return () => subscription.remove();
    },
  };
}
