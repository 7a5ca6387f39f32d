import type { Clock } from '../../src/platform/device/Clock';

/** A Tuesday, 09:41 in London: daylight. */
export const DEFAULT_START_TIME_MS = Date.UTC(2027, 5, 15, 8, 41);

/** Enough for the longest promise chain that a timer starts. */
const MICROTASK_TURN_COUNT = 50;

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export interface FakeClock extends Clock {
  /** Runs the timers that fall due in order, and settles promises after each. */
  advance(durationMs: number): Promise<void>;
}

async function flushMicrotasks() {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn++) {
    await Promise.resolve();
  }
}

/** A clock that moves only when `advance` is called. */
export function createFakeClock(
  startTimeMs = DEFAULT_START_TIME_MS,
): FakeClock {
  let timeMs = startTimeMs;
  const timers = new Set<Timer>();

  function findDueTimer(endTimeMs: number): Timer | undefined {
    return [...timers]
      .filter(timer => timer.dueTimeMs <= endTimeMs)
      .sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }

  return {
    getTimeMs: () => timeMs,
    setTimeout(callback, delayMs) {
      const timer = { dueTimeMs: timeMs + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    async advance(durationMs) {
      const endTimeMs = timeMs + durationMs;
      await flushMicrotasks();
      let timer: Timer | undefined;
      while ((timer = findDueTimer(endTimeMs))) {
        timers.delete(timer);
        timeMs = Math.max(timeMs, timer.dueTimeMs);
        timer.callback();
        await flushMicrotasks();
      }
      timeMs = Math.max(timeMs, endTimeMs);
    },
  };
}
