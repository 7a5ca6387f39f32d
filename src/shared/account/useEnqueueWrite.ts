import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { showToast } from '../../store/toastStore';
import type { Write } from '../writeQueue/Write';
import { useAccount } from './AccountContext';

/** The function resolves to whether the write is on disk, and tells the driver if it is not. */
export function useEnqueueWrite(): (write: Write) => Promise<boolean> {
  const { t } = useTranslation();
  const { crashReporter } = usePlatform();
  const { writeQueue } = useAccount();
  return useCallback(
    async write => {
      try {
        await writeQueue.enqueue(write);
        return true;
      } catch (error) {
        crashReporter.captureError(error);
        showToast(t('errors.storage_failed'));
        return false;
      }
    },
    [crashReporter, t, writeQueue],
  );
}
