import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { ActionRow } from '../../../shared/components/ActionRow';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Dialog } from '../../../shared/components/Dialog';
import { InstructorDialog } from '../../routePreview/components/InstructorDialog';
import { useGpxImport } from '../hooks/useGpxImport';

export function GpxImportCard() {
  const { t } = useTranslation();
  const {
    isImporting,
    needsInstructor,
    error,
    pickFile,
    confirmInstructor,
    dismissError,
  } = useGpxImport();

  return (
    <Card hasPadding={false}>
      <ActionRow
        hasChevron
        icon="file-import-outline"
        title={t('exposure.gpx.title')}
        subtitle={t(
          isImporting ? 'exposure.gpx.importing' : 'exposure.gpx.subtitle',
        )}
        isBusy={isImporting}
        onPress={pickFile}
      />
      <InstructorDialog
        isVisible={needsInstructor}
        onConfirm={confirmInstructor}
        onCancel={dismissError}
      />
      {error && (
        <Dialog
          isVisible
          icon="file-question-outline"
          tone="caution"
          title={t('exposure.gpx.failedTitle')}
          message={getErrorMessage(error)}
          onDismiss={dismissError}
        >
          <Button label={t('common.close')} onPress={dismissError} />
        </Dialog>
      )}
    </Card>
  );
}
