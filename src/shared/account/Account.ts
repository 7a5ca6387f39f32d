import type { QueryClient } from '@tanstack/react-query';
import type { KeyValueStorage } from '../../platform/storage/KeyValueStorage';
import type { ApiClient } from '../api/createApiClient';
import type { Drive, Profile } from '../api/types';
import type { VoiceId } from '../voices';
import type { WriteQueue } from '../writeQueue/openWriteQueue';
import type { AccountQueries } from './accountQueries';
import type { InterruptionGate } from './createInterruptionGate';

/** Which of the account's data to remove from the phone. */
export type RemovalScope = 'none' | 'cache' | 'all_except_unsent' | 'all';

/** Everything that belongs to one signed-in account. None of it is shared with another. */
export interface Account {
  accountId: string;
  apiClient: ApiClient;
  queryClient: QueryClient;
  queries: AccountQueries;
  writeQueue: WriteQueue;
  interruptions: InterruptionGate['store'];
  /** Removed on signing out or deleting the account. */
  storage: KeyValueStorage;
  /** Resolves once the drive is on disk. It reaches the server through the write queue. */
  saveDrive(drive: Drive): Promise<void>;
  /** Includes unsent changes. */
  getProfile(): Profile;
  getActiveVoiceId(): VoiceId;
  /** Defers a 401 sign-out and rejected-write notices until the returned function is called. */
  deferInterruptions(): () => void;
  close(removalScope: RemovalScope): Promise<void>;
}
