import type { AudioItem, AudioQueue, Direction, Prompt } from './types';

/** Playback that has not reported its end by now never will, as after a phone call. */
const PLAYBACK_TIMEOUTS_MS = { prompt: 10_000, direction: 20_000 };
/** The system does not always report the end of an interruption. */
const INTERRUPTION_RETRY_MS = 5000;

type AudioCommand =
  | { type: 'play'; item: AudioItem }
  | { type: 'stop' }
  | { type: 'suspend' }
  | { type: 'resume' };

export function reduceAudioQueue(
  queue: AudioQueue,
  command: AudioCommand,
  timeMs: number,
): AudioQueue {
  switch (command.type) {
    case 'play': {
      const { item } = command;
      const deadlineMs = timeMs + PLAYBACK_TIMEOUTS_MS[item.type];
      return {
        ...queue,
        current: { id: queue.nextId, item, deadlineMs },
        nextId: queue.nextId + 1,
      };
    }
    case 'stop':
      return queue.current
        ? { ...queue, current: null, idleSinceMs: timeMs }
        : queue;
    case 'suspend':
      return {
        ...queue,
        current: null,
        retryAtMs: timeMs + INTERRUPTION_RETRY_MS,
      };
    case 'resume':
      return { ...queue, retryAtMs: null };
  }
}

export function getPlayingPrompt({ current }: AudioQueue): Prompt | null {
  return current?.item.type === 'prompt' ? current.item.prompt : null;
}

export function isSuspended(
  { retryAtMs }: AudioQueue,
  timeMs: number,
): boolean {
  return retryAtMs !== null && timeMs < retryAtMs;
}

/**
 * Any direction stops a prompt. Only a final direction stops another direction, and not one whose
 * "then" is already announcing the same step.
 */
export function canStartDirection(
  { current }: AudioQueue,
  direction: Direction,
): boolean {
  if (current?.item.type !== 'direction') {
    return true;
  }
  const playing = current.item.direction;
  return (
    direction.kind === 'final' &&
    !(playing.kind === 'final' && playing.thenStep === direction.step)
  );
}
