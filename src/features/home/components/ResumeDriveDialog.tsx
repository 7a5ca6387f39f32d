import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { showToast } from '../../../store/toastStore';
import { useDriveController } from '../../drive/hooks/useDriveController';
import { useDriveStore } from '../../drive/hooks/useDriveStore';

export function ResumeDriveDialog() {
  const { t } = useTranslation();
  const { status } = useLocationPermission();
  const { resumeDrive, dismissResumableDrive } = useDriveController();
  const resumableDrive = useDriveStore(view => view.resumableDrive);

  // Revoking location kills the app, so the offer waits until it is granted again.
  if (!resumableDrive || status !== 'granted') {
    return null;
  }

  function confirmResume() {
    if (!resumeDrive()) {
      showToast(t('home.resume.expired'));
    }
  }

  return (
    <ConfirmDialog
      isVisible
      icon="navigation-outline"
      title={t('home.resume.title')}
      message={t('home.resume.message', {
        destination: resumableDrive.destinationLabel,
      })}
      confirmLabel={t('home.resume.confirm')}
      cancelLabel={t('home.resume.discard')}
      onConfirm={confirmResume}
      onCancel={dismissResumableDrive}
    />
  );
}
