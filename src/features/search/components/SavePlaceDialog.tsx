import { useTranslation } from 'react-i18next';
import {
  MAX_LABEL_LENGTH,
  truncateText,
} from '../../../shared/api/textSchemas';
import type { Destination } from '../../../shared/types/navigation';
import { PlaceLabelDialog } from '../../places/components/PlaceLabelDialog';
import { useSavePlace } from '../../places/hooks/useSavePlace';

type Props = {
  destination: Destination;
  onSaved: () => void;
  onCancel: () => void;
};

export function SavePlaceDialog({ destination, onSaved, onCancel }: Props) {
  const { t } = useTranslation();
  const savePlace = useSavePlace();

  async function submitLabel(label: string) {
    const { point, placeId, address } = destination;
    if (await savePlace({ label, ...point, place_id: placeId, address })) {
      onSaved();
    }
  }

  return (
    <PlaceLabelDialog
      title={t('search.namePlace')}
      initialLabel={truncateText(destination.label, MAX_LABEL_LENGTH)}
      onSubmit={submitLabel}
      onCancel={onCancel}
    />
  );
}
