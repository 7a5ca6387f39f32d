import { useEffect, useState } from 'react';
import { usePlatform } from '../../../platform/PlatformContext';

/** Counts down from mount. It reads the clock, so time spent in the mail app counts. */
export function useCountdown(durationMs: number) {
  const { clock } = usePlatform();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());
  const [endTimeMs, setEndTimeMs] = useState(nowMs + durationMs);

  useEffect(() => {
    if (nowMs < endTimeMs) {
      return clock.setTimeout(() => setNowMs(clock.getTimeMs()), 1000);
    }
  }, [clock, endTimeMs, nowMs]);

  return {
    remainingS: Math.max(0, Math.ceil((endTimeMs - nowMs) / 1000)),
    restart() {
      const startTimeMs = clock.getTimeMs();
      setNowMs(startTimeMs);
      setEndTimeMs(startTimeMs + durationMs);
    },
  };
}
