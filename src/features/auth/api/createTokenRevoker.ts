import { z } from 'zod';
import type { PlatformServices } from '../../../platform/PlatformServices';
import { hasErrorCode } from '../../../shared/api/ApiError';
import { createApiClient } from '../../../shared/api/createApiClient';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';
import { createStoredValue } from '../../../shared/storage/storedValue';
import { createSerialExecutor } from '../../../shared/utils/createSerialExecutor';

interface TokenRevoker {
  /** Resolves once `token` is recorded, without waiting for the server. */
  scheduleRevocation(token: string): Promise<void>;
  revokeScheduledTokens(): Promise<void>;
}

/** Keeps a signed-out token in the keychain until the server has revoked it. */
export function createTokenRevoker(platform: PlatformServices): TokenRevoker {
  const storedTokens = createStoredValue(
    platform.secureStorage,
    'tokensToRevoke',
    1,
    z.array(z.string()),
  );
  const runInOrder = createSerialExecutor();

  function updateTokens(update: (tokens: string[]) => string[]) {
    return runInOrder(async () => {
      const tokens = update((await storedTokens.read()) ?? []);
      await (tokens.length > 0
        ? storedTokens.write(tokens)
        : storedTokens.remove());
    });
  }

  async function tryRevokeToken(token: string): Promise<boolean> {
    try {
      const apiClient = createApiClient(platform, { token });
      await unwrapResponse(apiClient.POST('/auth/sign-out'));
      return true;
    } catch (error) {
      return (
        hasErrorCode(error, 'unauthorized') ||
        hasErrorCode(error, 'account_deleted')
      );
    }
  }

  return {
    scheduleRevocation: token => updateTokens(tokens => [...tokens, token]),
    async revokeScheduledTokens() {
      for (const token of (await storedTokens.read()) ?? []) {
        if (await tryRevokeToken(token)) {
          await updateTokens(tokens => tokens.filter(other => other !== token));
        }
      }
    },
  };
}
