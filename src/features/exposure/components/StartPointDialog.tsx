import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Dialog } from '../../../shared/components/Dialog';
import { ListRow } from '../../../shared/components/ListRow';
import { LocationPermissionBanner } from '../../../shared/components/LocationPermissionBanner';
import type { NamedPoint } from '../../../shared/types/navigation';
import { useCurrentPosition } from '../../location/hooks/useCurrentPosition';
import { getPlaceIcon } from '../../places/getPlaceIcon';
import { useSavedPlaces } from '../../places/hooks/useSavedPlaces';

type Props = {
  onSelect: (origin: NamedPoint) => void;
  onSearch: () => void;
  onCancel: () => void;
};

/** Search lists the rest. */
const MAX_PLACE_COUNT = 2;

export function StartPointDialog({ onSelect, onSearch, onCancel }: Props) {
  const { t } = useTranslation();
  const { position } = useCurrentPosition();
  const { places } = useSavedPlaces();
  // A position taken from a saved place is already in the list below.
  const ownPosition =
    position && position.source !== 'saved_place'
      ? {
          point: position.point,
          label: position.name ?? t(`exposure.startPoint.${position.source}`),
        }
      : null;

  return (
    <Dialog
      isVisible
      title={t('exposure.startPoint.title')}
      message={t('exposure.startPoint.message')}
      onDismiss={onCancel}
    >
      <LocationPermissionBanner />
      {ownPosition && (
        <Card hasPadding={false}>
          <ListRow
            icon={
              position?.source === 'live'
                ? 'crosshairs-gps'
                : 'map-marker-radius-outline'
            }
            title={ownPosition.label}
            onPress={() => onSelect(ownPosition)}
          />
        </Card>
      )}
      {places.slice(0, MAX_PLACE_COUNT).map(({ id, label, lat, lng }) => (
        <Card key={id} hasPadding={false}>
          <ListRow
            icon={getPlaceIcon(label)}
            title={label}
            onPress={() => onSelect({ label, point: { lat, lng } })}
          />
        </Card>
      ))}
      <Card hasPadding={false}>
        <ListRow
          icon="magnify"
          title={t('exposure.startPoint.search')}
          onPress={onSearch}
        />
      </Card>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </Dialog>
  );
}
