import {
  AppleButton,
  appleAuth,
} from '@invertase/react-native-apple-authentication';
import { StyleSheet } from 'react-native';
import { touchTargets } from '../../shared/constants/theme';
import { hasNativeErrorCode } from '../hasNativeErrorCode';
import type { AppleCredential, AppleSignIn } from './AppleSignIn';

type Props = { onPress: () => void };

function AppleSignInButton({ onPress }: Props) {
  return (
    <AppleButton
      buttonStyle={AppleButton.Style.WHITE}
      buttonType={AppleButton.Type.SIGN_IN}
      cornerRadius={touchTargets.large / 2}
      style={styles.button}
      onPress={onPress}
    />
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  try {
    // The library generates the nonce and sends Apple its SHA-256.
    const { identityToken, authorizationCode, nonce } =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or authorizationCode.');
    }
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (hasNativeErrorCode(error, appleAuth.Error.CANCELED)) {
      return null;
    }
    throw error;
  }
}

export const deviceAppleSignIn: AppleSignIn = {
  isSupported: appleAuth.isSupported,
  Button: AppleSignInButton,
  requestCredential,
};

const styles = StyleSheet.create({
  button: { width: '100%', height: touchTargets.large },
});
