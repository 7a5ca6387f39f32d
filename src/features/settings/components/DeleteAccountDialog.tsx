import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { showToast } from '../../../store/toastStore';
import { useSessionManager } from '../../auth/api/SessionContext';
import { useIsPremium } from '../../billing/hooks/useIsPremium';

type Props = { isVisible: boolean; onClose: () => void };

export function DeleteAccountDialog({ isVisible, onClose }: Props) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const isPremium = useIsPremium();
  const deletion = useMutation({
    mutationFn: sessionManager.deleteAccount,
    onError(error) {
      onClose();
      showToast(getErrorMessage(error));
    },
  });
  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      icon="account-remove-outline"
      title={t('settings.deleteAccount.title')}
      message={t(
        `settings.deleteAccount.${isPremium ? 'subscriberMessage' : 'message'}`,
      )}
      confirmLabel={t('settings.deleteAccount.confirm')}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  );
}
