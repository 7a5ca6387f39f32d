import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/PlatformContext';
import { ApiError } from '../../../shared/api/ApiError';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { Button } from '../../../shared/components/Button';
import { showToast } from '../../../store/toastStore';
import { useSessionManager } from '../api/SessionContext';
import { authenticateWithApple } from '../api/signInRequests';

export function AppleSignInButton() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const sessionManager = useSessionManager();
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function signIn() {
    setIsSigningIn(true);
    try {
      const credentials = await authenticateWithApple(platform);
      if (credentials) {
        await sessionManager.signIn(credentials);
      }
    } catch (error) {
      showToast(
        error instanceof ApiError
          ? getErrorMessage(error)
          : t('errors.apple_sign_in_unavailable'),
      );
    } finally {
      setIsSigningIn(false);
    }
  }

  if (!platform.appleSignIn.isSupported) {
    return null;
  }
  return isSigningIn ? (
    <Button
      isLoading
      variant="secondary"
      label={t('auth.signingIn')}
      onPress={signIn}
    />
  ) : (
    <platform.appleSignIn.Button onPress={signIn} />
  );
}
