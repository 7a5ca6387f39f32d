import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { useDeleteDrive } from '../hooks/useDeleteDrive';

type Props = {
  /** Null hides the dialog. */
  driveId: string | null;
  onDeleted: () => void;
  onCancel: () => void;
};

export function DeleteDriveDialog({ driveId, onDeleted, onCancel }: Props) {
  const { t } = useTranslation();
  const deleteDrive = useDeleteDrive();

  async function confirmDeletion() {
    if (driveId === null) {
      return;
    }
    if (await deleteDrive(driveId)) {
      onDeleted();
    } else {
      onCancel();
    }
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={driveId !== null}
      icon="trash-can-outline"
      title={t('history.delete.title')}
      message={t('history.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    />
  );
}
