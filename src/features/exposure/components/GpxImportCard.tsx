import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Dialog } from '../../../shared/components/Dialog';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { colors } from '../../../shared/constants/theme';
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
      <ListRow
        icon="file-import-outline"
        title={t('exposure.gpx.title')}
        subtitle={t(
          isImporting ? 'exposure.gpx.importing' : 'exposure.gpx.subtitle',
        )}
        trailing={
          isImporting ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name="chevron-right" color="textSecondary" />
          )
        }
        onPress={isImporting ? undefined : pickFile}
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
