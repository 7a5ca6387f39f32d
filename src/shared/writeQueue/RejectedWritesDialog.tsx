import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { i18n } from '../../i18n';
import { usePlatform } from '../../platform/PlatformContext';
import { useAccount } from '../account/AccountContext';
import { ApiError } from '../api/ApiError';
import { getErrorMessage } from '../api/getErrorMessage';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import type { RejectedWrite } from './storedQueue';
import type { Write } from './Write';

function getWriteSubject(write: Write): string | undefined {
  switch (write.type) {
    case 'create_place':
      return write.place.label;
    case 'rename_place':
      return write.label;
    case 'save_drive':
      return write.drive.dest_label;
    default:
      return undefined;
  }
}

function describeRejection({ write, errorCode }: RejectedWrite): string {
  const change = i18n.t(`common.rejectedWrites.${write.type}`, {
    name: getWriteSubject(write),
  });
  return `${change} ${getErrorMessage(new ApiError(errorCode))}`;
}

/** Tells the driver about writes that the server refused, once no drive is in progress. */
export function RejectedWritesDialog() {
  const { t } = useTranslation();
  const { crashReporter } = usePlatform();
  const { writeQueue, interruptions } = useAccount();
  const rejected = useStore(writeQueue.store, state => state.rejected);
  const isDeferred = useStore(interruptions, state => state.deferralCount > 0);

  function dismissDialog() {
    writeQueue
      .dismissRejections()
      .catch(error => crashReporter.captureError(error));
  }

  if (rejected.length === 0 || isDeferred) {
    return null;
  }
  const descriptions = new Set(rejected.map(describeRejection));
  return (
    <Dialog
      isVisible
      icon="cloud-alert-outline"
      tone="caution"
      title={t('common.rejectedWrites.title', { count: descriptions.size })}
      message={[...descriptions].join('\n\n')}
      onDismiss={dismissDialog}
    >
      <Button
        label={t('common.rejectedWrites.dismiss')}
        onPress={dismissDialog}
      />
    </Dialog>
  );
}
