import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

type Props = {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The confirmed action is under way, so it can no longer be cancelled. */
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
  ...dialogProps
}: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      tone={isDestructive ? 'danger' : 'accent'}
      onDismiss={() => !isLoading && onCancel()}
      {...dialogProps}
    >
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        isDisabled={isLoading}
        onPress={onCancel}
      />
    </Dialog>
  );
}
