import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { usePlatform } from '../../../platform/PlatformContext';
import { ApiError } from '../../../shared/api/ApiError';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { useSessionManager } from '../api/SessionContext';
import { verifyEmailCode } from '../api/signInRequests';
import { CODE_LENGTH } from '../components/CodeField';

/** Signs in as soon as the code is complete. A refused code is cleared; any other failure keeps it for a retry. */
export function useCodeVerification(email: string) {
  const platform = usePlatform();
  const sessionManager = useSessionManager();
  const [code, setCode] = useState('');
  const verification = useMutation({
    async mutationFn(completeCode: string) {
      await sessionManager.signIn(
        await verifyEmailCode(platform, { email, code: completeCode }),
      );
    },
    onError(error) {
      if (error instanceof ApiError && !error.isTransient) {
        setCode('');
      }
    },
  });

  function changeCode(nextCode: string) {
    if (verification.isPending) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH) {
      verification.mutate(nextCode);
    }
  }

  return {
    code,
    errorMessage: verification.error && getErrorMessage(verification.error),
    isVerifying: verification.isPending,
    changeCode,
  };
}
