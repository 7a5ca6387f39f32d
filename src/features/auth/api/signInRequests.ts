import type { PlatformServices } from '../../../platform/PlatformServices';
import type { Credentials } from '../../../shared/account/openAccount';
import { createApiClient } from '../../../shared/api/createApiClient';
import type { Schemas } from '../../../shared/api/types';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';

function convertToCredentials(session: Schemas['SessionToken']): Credentials {
  return { token: session.token, accountId: session.account_id };
}

export async function requestEmailCode(
  platform: PlatformServices,
  email: string,
): Promise<void> {
  await unwrapResponse(
    createApiClient(platform).POST('/auth/email/request', { body: { email } }),
  );
}

export async function verifyEmailCode(
  platform: PlatformServices,
  body: Schemas['EmailCodeVerification'],
): Promise<Credentials> {
  return convertToCredentials(
    await unwrapResponse(
      createApiClient(platform).POST('/auth/email/verify', { body }),
    ),
  );
}

/** Resolves to null if the driver cancels. */
export async function authenticateWithApple(
  platform: PlatformServices,
): Promise<Credentials | null> {
  const credential = await platform.appleSignIn.requestCredential();
  if (!credential) {
    return null;
  }
  const body = {
    identity_token: credential.identityToken,
    authorization_code: credential.authorizationCode,
    nonce: credential.nonce,
  };
  return convertToCredentials(
    await unwrapResponse(
      createApiClient(platform).POST('/auth/apple', { body }),
    ),
  );
}
