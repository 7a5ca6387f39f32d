import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce. The identity token holds its SHA-256. */
  nonce: string;
}

export interface AppleSignIn {
  isSupported: boolean;
  /** Apple's own button, which its guidelines require. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves to null if the driver cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}
