import type { Clock } from '../device/Clock';
import type { Spec } from '../specs/NativeAudioFocus';
import type { AudioFocus } from './AudioFocus';

const RELEASE_RETRY_DELAY_MS = 500;
const MAX_RELEASE_RETRY_COUNT = 4;

export function createDeviceAudioFocus(
  nativeModule: Spec,
  clock: Clock,
): AudioFocus {
  let requestCount = 0;

  // iOS refuses while speech is still stopping, which would leave other apps ducked.
  async function releaseFocus(retryCount: number): Promise<void> {
    const requestCountAtRelease = requestCount;
    const isReleased = await nativeModule.abandonFocus();
    if (isReleased || retryCount === MAX_RELEASE_RETRY_COUNT) {
      return;
    }
    clock.setTimeout(() => {
      if (requestCount === requestCountAtRelease) {
        releaseFocus(retryCount + 1);
      }
    }, RELEASE_RETRY_DELAY_MS);
  }

  return {
    request() {
      requestCount++;
      return nativeModule.requestFocus();
    },
    release() {
      releaseFocus(0);
    },
    subscribeToInterruptions(listener) {
      const subscription = nativeModule.onInterruption(({ isInterrupted }) =>
        listener(isInterrupted ? 'began' : 'ended'),
      );
      return () => subscription.remove();
    },
  };
}
