import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { PlatformServices } from '../../../platform/PlatformServices';
import type { Account, RemovalScope } from '../../../shared/account/Account';
import {
  openAccount,
  type Credentials,
} from '../../../shared/account/openAccount';
import type { UnauthorizedReason } from '../../../shared/api/createApiClient';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';
import { createStoredValue } from '../../../shared/storage/storedValue';
import { createSerialExecutor } from '../../../shared/utils/createSerialExecutor';
import { createTokenRevoker } from './createTokenRevoker';

type SignOutReason = 'requested' | UnauthorizedReason;

type SignedInState = { status: 'signed_in'; account: Account; token: string };

export type SessionState =
  | { status: 'restoring' }
  | { status: 'restore_failed'; error: unknown }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | SignedInState;

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Restores the stored session. The returned function closes it and removes nothing. */
  start(): () => void;
  signIn(credentials: Credentials): Promise<void>;
  /** Works offline: the token is revoked when the server is next reachable. */
  signOut(): Promise<void>;
  /** Rejects, and changes nothing, unless the server confirms the deletion. */
  deleteAccount(): Promise<void>;
}

const credentialsSchema = z.object({
  token: z.string(),
  accountId: z.string(),
});

const removalScopes: Record<SignOutReason, RemovalScope> = {
  expired: 'cache',
  requested: 'all_except_unsent',
  account_deleted: 'all',
};

export function createSessionManager(
  platform: PlatformServices,
): SessionManager {
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  const storedCredentials = createStoredValue(
    platform.secureStorage,
    'session',
    1,
    credentialsSchema,
  );
  const tokenRevoker = createTokenRevoker(platform);
  // One transition at a time, so that a sign-out cannot erase the next sign-in.
  const runInOrder = createSerialExecutor();
  const setState = (state: SessionState) => store.setState(state, true);
  const reportError = (error: unknown) =>
    platform.crashReporter.captureError(error);

  function getSession(): SignedInState | null {
    const state = store.getState();
    return state.status === 'signed_in' ? state : null;
  }

  function revokeTokens() {
    tokenRevoker.revokeScheduledTokens().catch(reportError);
  }

  async function openSession(credentials: Credentials) {
    const { token } = credentials;
    const account = await openAccount(platform, credentials, reason =>
      endSession(token, reason),
    );
    setState({ status: 'signed_in', account, token });
  }

  function endSession(token: string, reason: SignOutReason) {
    return runInOrder(async () => {
      const session = getSession();
      // A late 401 may belong to an earlier session.
      if (session?.token !== token) {
        return;
      }
      await session.account.close(removalScopes[reason]).catch(reportError);
      if (reason === 'requested') {
        await tokenRevoker.scheduleRevocation(token).catch(reportError);
      }
      await storedCredentials.remove().catch(reportError);
      setState({ status: 'signed_out', reason });
      revokeTokens();
    });
  }

  async function restoreSession() {
    try {
      const credentials = await storedCredentials.read();
      if (credentials) {
        await openSession(credentials);
      } else {
        setState({ status: 'signed_out', reason: null });
      }
    } catch (error) {
      setState({ status: 'restore_failed', error });
    }
  }

  return {
    store,
    start() {
      runInOrder(restoreSession);
      revokeTokens();
      const unsubscribe = onlineManager.subscribe(
        isOnline => isOnline && revokeTokens(),
      );
      return () => {
        unsubscribe();
        runInOrder(async () => getSession()?.account.close('none'));
      };
    },
    signIn: credentials =>
      runInOrder(async () => {
        await getSession()?.account.close('none');
        await storedCredentials.write(credentials);
        await openSession(credentials);
      }),
    async signOut() {
      const session = getSession();
      if (session) {
        await endSession(session.token, 'requested');
      }
    },
    async deleteAccount() {
      const session = getSession();
      if (!session) {
        return;
      }
      // Deletion revokes the token, which must not be handled as an expiry.
      const resumeInterruptions = session.account.deferInterruptions();
      try {
        await unwrapResponse(session.account.apiClient.DELETE('/account'));
        await endSession(session.token, 'account_deleted');
      } finally {
        resumeInterruptions();
      }
    },
  };
}
