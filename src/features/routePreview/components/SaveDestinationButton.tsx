import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import type { Destination } from '../../../shared/types/navigation';
import { showToast } from '../../../store/toastStore';
import { SavePlaceDialog } from '../../places/components/SavePlaceDialog';
import { useSavedPlaces } from '../../places/hooks/useSavedPlaces';

type Props = { destination: Destination };

/** Renders nothing for a place that is already saved. */
export function SaveDestinationButton({ destination }: Props) {
  const { t } = useTranslation();
  const { places } = useSavedPlaces();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isSaved = places.some(place => place.place_id === destination.placeId);

  return (
    <>
      {!isSaved && (
        <IconButton
          icon="bookmark-plus-outline"
          variant="overlay"
          label={t('routePreview.savePlace')}
          onPress={() => setIsDialogVisible(true)}
        />
      )}
      {isDialogVisible && (
        <SavePlaceDialog
          destination={destination}
          onSaved={() => {
            setIsDialogVisible(false);
            showToast(t('routePreview.placeSaved'));
          }}
          onCancel={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
