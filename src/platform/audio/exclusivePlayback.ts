import type { Clock } from '../device/Clock';
import type { PlaybackResult } from './AudioPlayer';

type StartPlayback = (
  finish: (result: PlaybackResult) => void,
) => (result: PlaybackResult) => void;

/**
 * Runs one playback at a time and settles each exactly once: on completion, on
 * `stop`, or after `timeoutMs`. `startPlayback` returns its cleanup function and
 * must not call `finish` synchronously.
 */
export function createExclusivePlayback(clock: Clock) {
  let finishCurrent: ((result: PlaybackResult) => void) | null = null;

  function stop(): void {
    finishCurrent?.('stopped');
  }

  function run(
    timeoutMs: number,
    startPlayback: StartPlayback,
  ): Promise<PlaybackResult> {
    stop();
    return new Promise(resolve => {
      function finish(result: PlaybackResult): void {
        if (finishCurrent !== finish) {
          return;
        }
        finishCurrent = null;
        cancelTimeout();
        cleanUp(result);
        resolve(result);
      }
      const cleanUp = startPlayback(finish);
      const cancelTimeout = clock.setTimeout(() => finish('failed'), timeoutMs);
      finishCurrent = finish;
    });
  }

  return { run, stop };
}
