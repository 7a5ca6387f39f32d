import { useTranslation } from 'react-i18next';
import type { Destination } from '../../../shared/types/navigation';
import { useSavePlace } from '../hooks/useSavePlace';
import { PlaceLabelDialog } from './PlaceLabelDialog';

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
      title={t('places.nameTitle')}
      initialLabel={destination.label}
      onSubmit={submitLabel}
      onCancel={onCancel}
    />
  );
}
