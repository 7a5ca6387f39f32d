import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';

type Props = {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Highway Code rule 253: a learner needs an approved instructor on a motorway. */
export function InstructorDialog(props: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="account-supervisor-outline"
      title={t('routePreview.instructor.title')}
      message={t('routePreview.instructor.message')}
      confirmLabel={t('routePreview.instructor.confirm')}
      cancelLabel={t('routePreview.instructor.cancel')}
      {...props}
    />
  );
}
