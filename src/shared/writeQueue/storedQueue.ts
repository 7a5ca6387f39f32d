import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/KeyValueStorage';
import { createStoredValue } from '../storage/storedValue';
import { writeSchema } from './Write';

export const WRITE_QUEUE_KEY = 'writeQueue';

/** A new version needs a migration: unlike a cache, the queue cannot be refetched. */
const WRITE_QUEUE_VERSION = 1;

const queuedWriteSchema = z.object({
  idempotencyKey: z.string(),
  write: writeSchema,
});

const rejectedWriteSchema = queuedWriteSchema.extend({ errorCode: z.string() });

/** Drops an invalid entry and keeps the rest. */
function createLenientArraySchema<Entry>(entrySchema: z.ZodType<Entry>) {
  return z
    .array(entrySchema.nullable().catch(null))
    .transform(entries => entries.filter(entry => entry !== null));
}

export type QueuedWrite = z.infer<typeof queuedWriteSchema>;
export type RejectedWrite = z.infer<typeof rejectedWriteSchema>;

export interface WriteQueueState {
  /** Oldest first. */
  pending: QueuedWrite[];
  /** Permanently rejected, and kept until the driver dismisses the dialog. */
  rejected: RejectedWrite[];
}

const stateSchema = z.object({
  pending: createLenientArraySchema(queuedWriteSchema),
  rejected: createLenientArraySchema(rejectedWriteSchema),
});

export function createStoredQueue(storage: KeyValueStorage) {
  const storedValue = createStoredValue(
    storage,
    WRITE_QUEUE_KEY,
    WRITE_QUEUE_VERSION,
    stateSchema,
  );
  return {
    read: async () =>
      (await storedValue.read()) ?? { pending: [], rejected: [] },
    // An empty queue has no key, so that signing out leaves nothing behind.
    write: (state: WriteQueueState) =>
      state.pending.length + state.rejected.length > 0
        ? storedValue.write(state)
        : storedValue.remove(),
  };
}
