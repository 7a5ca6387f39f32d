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
    async issuePurchaseProof(
      productId: string,
      accountId: string,
    ): Promise<PurchaseProof> {
      const { proof } = await requestJson<{ proof: string }>(
        '/dev/store/purchases',
        { product_id: productId, account_id: accountId },
      );
      return { store: 'app_store', proof };
    },
    async issueAppleIdentityToken(nonce: string): Promise<string> {
      const body = await requestJson<{ identity_token: string }>(
        '/dev/apple/identity',
        { nonce },
      );
      return body.identity_token;
    },
  };
}

export type DevServerClient = ReturnType<typeof createDevServerClient>;
