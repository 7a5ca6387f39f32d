import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { RouteStatus } from './RouteStatus';

type Props = { isLearner: boolean; onAllowMotorways: () => void };

/** Asks at once. A learner's confirmation also confirms their instructor. */
export function MotorwayRequiredStatus({ isLearner, onAllowMotorways }: Props) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isDialogVisible, setIsDialogVisible] = useState(true);
  return (
    <>
      <RouteStatus
        icon="highway"
        message={t('routePreview.motorwayRequired.notice')}
        action={{
          label: t('routePreview.motorwayRequired.confirm'),
          onPress: isLearner
            ? () => setIsDialogVisible(true)
            : onAllowMotorways,
        }}
      />
      <ConfirmDialog
        isVisible={isDialogVisible && isFocused}
        icon="highway"
        title={t('routePreview.motorwayRequired.title')}
        message={t(
          isLearner
            ? 'routePreview.instructor.message'
            : 'routePreview.motorwayRequired.message',
        )}
        confirmLabel={t(
          isLearner
            ? 'routePreview.instructor.action'
            : 'routePreview.motorwayRequired.confirm',
        )}
        cancelLabel={t('routePreview.motorwayRequired.cancel')}
        onConfirm={onAllowMotorways}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
