import type { FakeClock } from '../../fakes/fakeClock';
import type { TrackedFetch } from './trackedFetch';

const TICK_INTERVAL_MS = 40;
const STEP_MS = 250;
/** Bounds the work of one tick after the tab was in the background. */
const MAX_TICK_MS = 2000;
/** React and response bodies are scheduled as tasks, and need this many to settle. */
const SETTLE_TASK_COUNT = 4;

/** Unlike a nested `setTimeout`, this is not clamped to 4 ms. */
function waitForNextTask() {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/** Runs `clock` against real time, or as fast as the app can follow. */
export function createClockDriver(
  clock: FakeClock,
  requests: TrackedFetch,
  getTimeScale: () => number,
) {
  let lastTickTimeMs = performance.now();
  let isAdvancing = false;

  setInterval(() => {
    const elapsedMs = performance.now() - lastTickTimeMs;
    lastTickTimeMs += elapsedMs;
    // The server runs in real time, so a scaled clock would time its requests out.
    const timeScale = requests.hasPendingRequests()
      ? Math.min(1, getTimeScale())
      : getTimeScale();
    if (!isAdvancing && timeScale > 0) {
      clock.advance(Math.round(Math.min(elapsedMs, MAX_TICK_MS) * timeScale));
    }
  }, TICK_INTERVAL_MS);

  async function waitUntilSettled() {
    do {
      await requests.waitForPendingRequests();
      for (let index = 0; index < SETTLE_TASK_COUNT; index++) {
        await waitForNextTask();
      }
    } while (requests.hasPendingRequests());
  }

  return {
    /**
     * Steps the clock until `isDone` or for `maxDurationMs`, and resolves to `isDone()`.
     * Requests take no simulated time, so the result does not depend on the machine's speed.
     */
    async advanceUntil(isDone: () => boolean, maxDurationMs: number) {
      const endTimeMs = clock.getTimeMs() + maxDurationMs;
      isAdvancing = true;
      try {
        await waitUntilSettled();
        while (!isDone() && clock.getTimeMs() < endTimeMs) {
          await clock.advance(Math.min(STEP_MS, endTimeMs - clock.getTimeMs()));
          await waitUntilSettled();
        }
        return isDone();
      } finally {
        isAdvancing = false;
      }
    },
  };
}
