import type { Clock } from '../device/Clock';
import type { PlaybackResult } from './AudioPlayer';

type StartPlayback = (
  finishPlayback: (result: PlaybackResult) => void,
) => (result: PlaybackResult) => void;

/**
 * Runs one playback at a time and settles each exactly once: on completion, on
 * `stop`, or after `timeoutMs`. `startPlayback` returns its cleanup function and
 * must not call `finishPlayback` synchronously.
 */
export function createExclusivePlayback(clock: Clock) {
  let finishActivePlayback: ((result: PlaybackResult) => void) | null = null;

  function stopPlayback(): void {
    finishActivePlayback?.('stopped');
  }

  function runPlayback(
    timeoutMs: number,
    startPlayback: StartPlayback,
  ): Promise<PlaybackResult> {
    stopPlayback();
    return new Promise(resolve => {
      function finishPlayback(result: PlaybackResult): void {
        if (finishActivePlayback !== finishPlayback) {
          return;
        }
        finishActivePlayback = null;
        cancelTimeout();
        cleanUp(result);
        resolve(result);
      }
      const cleanUp = startPlayback(finishPlayback);
      const cancelTimeout = clock.setTimeout(
        () => finishPlayback('failed'),
        timeoutMs,
      );
      finishActivePlayback = finishPlayback;
    });
  }

  return { run: runPlayback, stop: stopPlayback };
}
