import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Drive } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { IconButton } from '../../../shared/components/IconButton';
import { IconNote } from '../../../shared/components/IconNote';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import type {
  RoutePreviewParams,
  ScreenProps,
} from '../../../shared/types/navigation';
import { DeleteDriveDialog } from '../../history/components/DeleteDriveDialog';
import { useDrive } from '../../history/hooks/useDrive';
import { DiscardDialog } from '../components/summary/DiscardDialog';
import { ReviewFields } from '../components/summary/ReviewFields';
import { SummaryHeading } from '../components/summary/SummaryHeading';
import { SummaryStats } from '../components/summary/SummaryStats';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useDriveReviewForm } from '../hooks/useDriveReviewForm';

function getRepeatParams(drive: Drive): RoutePreviewParams | null {
  if (drive.exposure_level === null || drive.practice_polyline === null) {
    return null;
  }
  return {
    kind: 'practice',
    level: drive.exposure_level,
    polyline: drive.practice_polyline,
    origin: {
      label: drive.dest_label,
      point: { lat: drive.dest_lat, lng: drive.dest_lng },
    },
  };
}

export function DriveSummaryScreen({
  navigation,
  route: { params },
}: ScreenProps<'DriveSummary'>) {
  const { t } = useTranslation();
  const drive = useDrive(params.driveId);
  const { control, isDirty, isSubmitting, saveReview } =
    useDriveReviewForm(drive);
  const guard = useDiscardGuard(isDirty);
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
  const isFromHistory = params.source === 'history';
  const practiceLevel = drive?.exposure_level;
  // The drive led to the start of a loop or an imported route, whose preview is under this screen.
  const hasPendingRoute = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'RoutePreview'),
  );
  // A driver who ended that drive early may not want to drive any further.
  const isAtPendingRoute = hasPendingRoute && drive?.completed;
  const repeatParams = drive && getRepeatParams(drive);

  function closeScreen() {
    guard.bypassGuard();
    if (practiceLevel && !isFromHistory) {
      navigation.replace('ExposureProgress', { level: practiceLevel });
    } else if (hasPendingRoute) {
      navigation.popToTop();
    } else {
      navigation.goBack();
    }
  }

  function openPendingRoute() {
    guard.bypassGuard();
    navigation.goBack();
  }

  function openRoutePreview(previewParams: RoutePreviewParams) {
    guard.bypassGuard();
    navigation.replace('RoutePreview', previewParams);
  }

  function getSaveLabel() {
    if (drive && !isFromHistory) {
      return t(isAtPendingRoute ? 'summary.saveAndContinue' : 'summary.save');
    }
    return t(isDirty ? 'summary.saveChanges' : 'common.done');
  }

  return (
    <Screen
      backdropTone={drive?.completed ? 'success' : 'accent'}
      header={
        isFromHistory && (
          <ScreenHeader
            onBack={navigation.goBack}
            action={
              drive && (
                <IconButton
                  icon="trash-can-outline"
                  color="danger"
                  label={t('summary.delete')}
                  onPress={() => setIsDeleteDialogVisible(true)}
                />
              )
            }
          />
        )
      }
      footer={
        <Button
          label={getSaveLabel()}
          isLoading={isSubmitting}
          onPress={() =>
            saveReview(isAtPendingRoute ? openPendingRoute : closeScreen)
          }
        />
      }
    >
      {drive && (
        <>
          <SummaryHeading drive={drive} isFromHistory={isFromHistory} />
          <SummaryStats drive={drive} />
          {drive.exposure_level !== null && !drive.completed && (
            <IconNote
              icon="information-outline"
              text={t('summary.practiceNotCounted')}
            />
          )}
          <ReviewFields
            control={control}
            expectedRating={drive.calm_rating_before}
          />
          {hasPendingRoute && !isAtPendingRoute && (
            <Chip
              icon="map-marker-path"
              label={t('summary.saveAndContinue')}
              onPress={() => saveReview(openPendingRoute)}
            />
          )}
          {repeatParams && (
            <Chip
              icon="repeat"
              label={t('summary.repeat')}
              onPress={() => saveReview(() => openRoutePreview(repeatParams))}
            />
          )}
        </>
      )}
      {!drive && (
        <StatusMessage
          icon="map-marker-path"
          tone="textSecondary"
          title={t('summary.missing')}
        />
      )}
      <DeleteDriveDialog
        driveId={isDeleteDialogVisible ? params.driveId : null}
        onDeleted={closeScreen}
        onCancel={() => setIsDeleteDialogVisible(false)}
      />
      <DiscardDialog
        isVisible={guard.isAsking}
        onKeep={guard.keepChanges}
        onDiscard={guard.discardChanges}
      />
    </Screen>
  );
}
