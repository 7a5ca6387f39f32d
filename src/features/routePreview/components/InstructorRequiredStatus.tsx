import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InstructorDialog } from './InstructorDialog';
import { RouteStatus } from './RouteStatus';

type Props = { onConfirm: () => void };

/** Asks at once, and leaves a way to ask again. */
export function InstructorRequiredStatus({ onConfirm }: Props) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isDialogVisible, setIsDialogVisible] = useState(true);
  return (
    <>
      <RouteStatus
        icon="account-supervisor-outline"
        message={t('routePreview.instructor.notice')}
        action={{
          label: t('routePreview.instructor.action'),
          onPress: () => setIsDialogVisible(true),
        }}
      />
      <InstructorDialog
        isVisible={isDialogVisible && isFocused}
        onConfirm={onConfirm}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
