import type { Clock } from './Clock';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
