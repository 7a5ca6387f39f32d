import { createStore, type StoreApi } from 'zustand';
import type { CancelTimer, Clock } from '../../platform/device/Clock';
import type { KeyValueStorage } from '../../platform/storage/KeyValueStorage';
import { ApiError } from '../api/ApiError';
import { createSerialExecutor } from '../utils/createSerialExecutor';
import { generateUuid } from '../utils/generateUuid';
import { getRetryDelayMs } from '../utils/getRetryDelayMs';
import {
  createStoredQueue,
  type QueuedWrite,
  type WriteQueueState,
} from './storedQueue';
import type { Write } from './Write';

interface Options {
  storage: KeyValueStorage;
  clock: Clock;
  /** The write leaves the queue when this resolves, or rejects with a permanent `ApiError`. */
  deliverWrite(queuedWrite: QueuedWrite): Promise<void>;
  reportError(error: unknown): void;
}

export interface WriteQueue {
  store: StoreApi<WriteQueueState>;
  /** Resolves once the write is on disk, and rejects if storage fails. */
  enqueue(write: Write): Promise<void>;
  /** Sends the pending writes now, without waiting for the retry timer. Never rejects. */
  flush(): Promise<void>;
  dismissRejections(): Promise<void>;
  stop(): void;
}

/** Sends writes one at a time, oldest first, until each is accepted or refused for good. */
export async function openWriteQueue({
  storage,
  clock,
  deliverWrite,
  reportError,
}: Options): Promise<WriteQueue> {
  const storedQueue = createStoredQueue(storage);
  const initialState = await storedQueue.read();
  const store = createStore<WriteQueueState>(() => initialState);
  const runInOrder = createSerialExecutor();
  let cancelRetry: CancelTimer | undefined;
  let failureCount = 0;
  let isSending = false;
  let isStopped = false;

  /** Disk first, so that the state never shows a write that a restart would lose. */
  function updateState(update: (state: WriteQueueState) => WriteQueueState) {
    return runInOrder(async () => {
      const nextState = update(store.getState());
      await storedQueue.write(nextState);
      store.setState(nextState);
    });
  }

  async function sendOldestWrite(queuedWrite: QueuedWrite) {
    const rejections: WriteQueueState['rejected'] = [];
    try {
      await deliverWrite(queuedWrite);
    } catch (error) {
      if (!(error instanceof ApiError) || error.isTransient) {
        throw error;
      }
      rejections.push({ ...queuedWrite, errorCode: error.code });
    }
    await updateState(({ pending, rejected }) => ({
      pending: pending.slice(1),
      rejected: [...rejected, ...rejections],
    }));
  }

  async function flush() {
    if (isSending) {
      return;
    }
    isSending = true;
    cancelRetry?.();
    try {
      let oldestWrite: QueuedWrite | undefined;
      while (!isStopped && (oldestWrite = store.getState().pending[0])) {
        await sendOldestWrite(oldestWrite);
        failureCount = 0;
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        reportError(error);
      }
      if (!isStopped) {
        cancelRetry = clock.setTimeout(flush, getRetryDelayMs(++failureCount));
      }
    } finally {
      isSending = false;
    }
  }

  return {
    store,
    async enqueue(write) {
      const queuedWrite = { idempotencyKey: generateUuid(), write };
      await updateState(state => ({
        ...state,
        pending: [...state.pending, queuedWrite],
      }));
      flush();
    },
    flush,
    dismissRejections: () =>
      runInOrder(() => {
        // Memory first, so that a storage failure cannot keep the notice open.
        store.setState({ rejected: [] });
        return storedQueue.write(store.getState());
      }),
    stop() {
      isStopped = true;
      cancelRetry?.();
    },
  };
}
