import type { AppleCredential } from '../../src/platform/auth/AppleSignIn';
import type { PurchaseProof } from '../../src/platform/billing/Billing';
import type { Point } from '../../src/shared/api/types';

export interface StartPoint extends Point {
  name: string;
}

/** Calls the routes that only the server's dev entry has. */
export function createDevServerClient(apiBaseUrl: string) {
  async function requestJson<Body>(path: string, body?: object): Promise<Body> {
    const response = await fetch(
      `${apiBaseUrl}${path}`,
      body && {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    if (!response.ok) {
      throw new Error(`${path} returned status ${response.status}`);
    }
    return (await response.json()) as Body;
  }

  return {
    getStartPoints: () => requestJson<StartPoint[]>('/dev/start-points'),
    /** Without `email`, the last code sent to any address. Rejects if there is none. */
    async getSignInCode(email?: string): Promise<string> {
      const query = email ? `?to=${encodeURIComponent(email)}` : '';
      const { code } = await requestJson<{ code: string }>(
        `/dev/emails/latest${query}`,
      );
      return code;
    },
    issuePurchaseProof: (productId: string, accountId: string) =>
      requestJson<PurchaseProof>('/dev/store/purchases', {
        product_id: productId,
        account_id: accountId,
      }),
    async issueAppleCredential(nonce: string): Promise<AppleCredential> {
      const body = await requestJson<{
        identity_token: string;
        authorization_code: string;
      }>('/dev/apple/identity', { nonce });
      return {
        identityToken: body.identity_token,
        authorizationCode: body.authorization_code,
        nonce,
      };
    },
  };
}

export type DevServerClient = ReturnType<typeof createDevServerClient>;
