import type { AppleSignIn } from '../../src/platform/auth/AppleSignIn';
import { Button } from '../../src/shared/components/Button';
import { colors } from '../../src/shared/constants/theme';
import type { DevServerClient } from './devServerClient';

const WHITE_BUTTON_STYLE = { backgroundColor: colors.text };

function FakeAppleButton({ onPress }: { onPress: () => void }) {
  return (
    <Button
      label="Sign in with Apple"
      icon="apple"
      onPress={onPress}
      style={WHITE_BUTTON_STYLE}
    />
  );
}

export function createFakeAppleSignIn(
  issuer: Pick<DevServerClient, 'issueAppleCredential'>,
): AppleSignIn {
  return {
    isSupported: true,
    Button: FakeAppleButton,
    requestCredential() {
      const nonce = `fake-nonce-${Date.now()}-${Math.random()}`;
      return issuer.issueAppleCredential(nonce);
    },
  };
}
