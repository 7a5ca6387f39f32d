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
import { getRowKey, type Write } from './Write';

/** After this many failures, a write blocks only the later writes to its own row. */
const MAX_BLOCKING_FAILURE_COUNT = 5;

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

/** Sends writes one at a time, oldest first, until each is accepted or permanently rejected. */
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
  const failureCountsByWrite = new WeakMap<QueuedWrite, number>();
  let cancelRetry: CancelTimer | undefined;
  let retryCount = 0;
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

  async function sendQueuedWrite(queuedWrite: QueuedWrite) {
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
      pending: pending.filter(other => other !== queuedWrite),
      rejected: [...rejected, ...rejections],
    }));
  }

  /** Counts a failure that may be caused by the write itself, and returns the total. */
  function countWriteFailure(queuedWrite: QueuedWrite): number {
    const count = (failureCountsByWrite.get(queuedWrite) ?? 0) + 1;
    failureCountsByWrite.set(queuedWrite, count);
    return count;
  }

  /** Rejects at the first failure, unless that write's row can be skipped. */
  async function sendPendingWrites() {
    const skippedRowKeys = new Set<string>();
    while (!isStopped) {
      const queuedWrite = store
        .getState()
        .pending.find(({ write }) => !skippedRowKeys.has(getRowKey(write)));
      if (!queuedWrite) {
        return;
      }
      try {
        await sendQueuedWrite(queuedWrite);
        retryCount = 0;
      } catch (error) {
        const canSkipRow =
          error instanceof ApiError &&
          !error.isOutage &&
          countWriteFailure(queuedWrite) >= MAX_BLOCKING_FAILURE_COUNT;
        if (!canSkipRow) {
          throw error;
        }
        skippedRowKeys.add(getRowKey(queuedWrite.write));
      }
    }
  }

  async function flushQueue() {
    if (isSending) {
      return;
    }
    isSending = true;
    cancelRetry?.();
    try {
      await sendPendingWrites();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        reportError(error);
      }
    }
    isSending = false;
    if (!isStopped && store.getState().pending.length > 0) {
      cancelRetry = clock.setTimeout(flushQueue, getRetryDelayMs(++retryCount));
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
      flushQueue();
    },
    flush: flushQueue,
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
