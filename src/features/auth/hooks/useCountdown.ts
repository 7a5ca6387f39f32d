import { useEffect, useState } from 'react';
import type { CancelTimer } from '../../../platform/device/Clock';
import { usePlatform } from '../../../platform/PlatformContext';

/** Counts down from mount. It reads the clock, so time spent in the mail app counts. */
export function useCountdown(durationMs: number) {
  const { clock } = usePlatform();
  const getEndTimeMs = () => clock.getTimeMs() + durationMs;
  const [endTimeMs, setEndTimeMs] = useState(getEndTimeMs);
  const [remainingS, setRemainingS] = useState(durationMs / 1000);

  useEffect(() => {
    let cancelTimer: CancelTimer | undefined;
    function updateRemainingTime() {
      const remainingMs = Math.max(0, endTimeMs - clock.getTimeMs());
      setRemainingS(Math.ceil(remainingMs / 1000));
      if (remainingMs > 0) {
        cancelTimer = clock.setTimeout(updateRemainingTime, 1000);
      }
    }
    updateRemainingTime();
    return () => cancelTimer?.();
  }, [clock, endTimeMs]);

  return { remainingS, restart: () => setEndTimeMs(getEndTimeMs()) };
}
