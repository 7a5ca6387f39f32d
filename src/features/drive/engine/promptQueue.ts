import type { PromptVariant } from '../../../shared/voices';
import type { DriveState, Prompt } from './types';

/** How long after it falls due a blocked prompt is still worth playing. */
const LIFETIMES_MS = {
  start: 30_000,
  reroute: 10_000,
  offline: 20_000,
  manoeuvre_done: 15_000,
  arrival: 30_000,
} satisfies Partial<Record<Prompt['category'], number>>;

export function dequeuePrompts(
  state: DriveState,
  ...categories: Prompt['category'][]
): DriveState {
  const queuedPrompts = state.coaching.queuedPrompts.filter(
    ({ prompt }) => !categories.includes(prompt.category),
  );
  return { ...state, coaching: { ...state.coaching, queuedPrompts } };
}

/** Replaces any queued prompt of the same category, so the queue stays bounded. */
export function queuePrompt(
  state: DriveState,
  category: keyof typeof LIFETIMES_MS,
  variant: PromptVariant | null = null,
  dueAtMs = state.timeMs,
): DriveState {
  const { coaching } = dequeuePrompts(state, category);
  const queued = {
    prompt: { category, variant },
    dueAtMs,
    expiresAtMs: dueAtMs + LIFETIMES_MS[category],
  };
  return {
    ...state,
    coaching: {
      ...coaching,
      queuedPrompts: [...coaching.queuedPrompts, queued],
    },
  };
}

export function findQueuedPrompt(
  { coaching, timeMs }: DriveState,
  category: Prompt['category'],
): Prompt | null {
  const queued = coaching.queuedPrompts.find(
    ({ prompt, dueAtMs, expiresAtMs }) =>
      prompt.category === category &&
      timeMs >= dueAtMs &&
      timeMs <= expiresAtMs,
  );
  return queued?.prompt ?? null;
}
