import { focusManager, onlineManager } from '@tanstack/react-query';
import type { PlatformServices } from '../../platform/PlatformServices';
import {
  createApiClient,
  type UnauthorizedReason,
} from '../api/createApiClient';
import { createAccountStorage } from '../storage/accountStorage';
import { applyWriteToProfile } from '../writeQueue/applyWrite';
import { openWriteQueue } from '../writeQueue/openWriteQueue';
import { sendWrite } from '../writeQueue/sendWrite';
import { WRITE_QUEUE_KEY } from '../writeQueue/storedQueue';
import type { Account, RemovalScope } from './Account';
import {
  ACCOUNT_QUERY_KEY,
  createAccountQueries,
  getResourceKey,
} from './accountQueries';
import { cacheAcceptedWrite } from './cacheAcceptedWrite';
import { connectLiveUpdates } from './connectLiveUpdates';
import { createInterruptionGate } from './createInterruptionGate';
import { createQueryClient } from './createQueryClient';
import { hasPremium, selectActiveVoiceId } from './entitlement';
import { CACHE_KEY_PREFIX, createResourceCache } from './resourceCache';

export interface Credentials {
  token: string;
  accountId: string;
}

type AccountPlatform = Pick<
  PlatformServices,
  | 'apiBaseUrl'
  | 'fetch'
  | 'createWebSocket'
  | 'clock'
  | 'crashReporter'
  | 'keyValueStorage'
>;

const keyPredicates: Record<RemovalScope, (key: string) => boolean> = {
  none: () => false,
  cache: key => key.startsWith(CACHE_KEY_PREFIX),
  all_except_unsent: key => key !== WRITE_QUEUE_KEY,
  all: () => true,
};

/** Restores the account from the phone, then starts sending its writes and listening for changes. */
export async function openAccount(
  platform: AccountPlatform,
  { token, accountId }: Credentials,
  onSessionEnded: (reason: UnauthorizedReason) => void,
): Promise<Account> {
  const { clock } = platform;
  const reportError = (error: unknown) =>
    platform.crashReporter.captureError(error);
  const interruptionGate = createInterruptionGate();
  const onUnauthorized = (reason: UnauthorizedReason) =>
    interruptionGate.runWhenAllowed(() => onSessionEnded(reason));
  const apiClient = createApiClient(platform, { token, onUnauthorized });
  const storage = createAccountStorage(platform.keyValueStorage, accountId);
  const queryClient = createQueryClient();
  const queries = createAccountQueries(apiClient, clock);
  const resourceCache = createResourceCache(queryClient, storage, reportError);

  await resourceCache.restore();
  const writeQueue = await openWriteQueue({
    storage,
    clock,
    reportError,
    async deliverWrite({ write, idempotencyKey }) {
      await sendWrite(apiClient, write, idempotencyKey);
      await cacheAcceptedWrite({ queryClient, queries, resourceCache }, write);
    },
  });

  const liveUpdates = connectLiveUpdates({
    platform,
    token,
    onUnauthorized,
    onReady() {
      queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
      writeQueue.flush();
    },
    onChange(resource) {
      queryClient.invalidateQueries({ queryKey: getResourceKey(resource) });
    },
  });

  function resumeSync(isActive: boolean) {
    if (isActive) {
      liveUpdates.reconnect();
      writeQueue.flush();
    }
  }

  const stopCallbacks = [
    resourceCache.start(),
    onlineManager.subscribe(resumeSync),
    focusManager.subscribe(resumeSync),
    liveUpdates.disconnect,
    writeQueue.stop,
  ];
  writeQueue.flush();

  function getProfile() {
    const profile = queryClient.getQueryData(queries.profile.queryKey);
    if (!profile) {
      throw new Error('getProfile was called before the profile had loaded.');
    }
    return writeQueue.store
      .getState()
      .pending.map(({ write }) => write)
      .reduce(applyWriteToProfile, profile);
  }

  return {
    accountId,
    apiClient,
    queryClient,
    queries,
    writeQueue,
    interruptions: interruptionGate.store,
    storage,
    saveDrive: drive => writeQueue.enqueue({ type: 'save_drive', drive }),
    getProfile,
    getActiveVoiceId() {
      const entitlement = queryClient.getQueryData(
        queries.entitlement.queryKey,
      );
      const isPremium = hasPremium(entitlement, clock.getTimeMs());
      return selectActiveVoiceId(getProfile(), isPremium);
    },
    deferInterruptions: interruptionGate.defer,
    async close(removalScope) {
      stopCallbacks.forEach(stop => stop());
      await storage.close(keyPredicates[removalScope]);
    },
  };
}
