import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components/Button';
import { Dialog } from '../../../../shared/components/Dialog';

type Props = { isVisible: boolean; onKeep: () => void; onDiscard: () => void };

/** Keeping the changes is both the primary action and the result of dismissing. */
export function DiscardDialog({ isVisible, onKeep, onDiscard }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible={isVisible}
      icon="pencil-outline"
      title={t('summary.discard.title')}
      message={t('summary.discard.message')}
      onDismiss={onKeep}
    >
      <Button label={t('summary.discard.cancel')} onPress={onKeep} />
      <Button
        variant="secondary"
        label={t('summary.discard.confirm')}
        onPress={onDiscard}
      />
    </Dialog>
  );
}
