import { useMutation } from '@tanstack/react-query';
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
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const credentials = await authenticateWithApple(platform);
      if (credentials) {
        await sessionManager.signIn(credentials);
      }
    },
    onError: error =>
      showToast(
        error instanceof ApiError
          ? getErrorMessage(error)
          : t('errors.apple_sign_in_unavailable'),
      ),
  });
  const signIn = () => mutate();

  if (!platform.appleSignIn.isSupported) {
    return null;
  }
  return isPending ? (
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
