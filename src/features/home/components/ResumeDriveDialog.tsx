import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Dialog } from '../../../shared/components/Dialog';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/constants/theme';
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
    <Dialog
      isVisible
      title={t('home.resume.title')}
      message={t('home.resume.message')}
      onDismiss={dismissResumableDrive}
    >
      <Card hasPadding={false} style={styles.destination}>
        <ListRow
          icon="flag-variant"
          tone="success"
          title={resumableDrive.destinationLabel}
        />
      </Card>
      <Button label={t('home.resume.confirm')} onPress={confirmResume} />
      <Button
        variant="secondary"
        label={t('home.resume.discard')}
        onPress={dismissResumableDrive}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ destination: { marginBottom: spacing.sm } });
