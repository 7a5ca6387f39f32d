import { useNavigation } from '@react-navigation/native';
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

type Props = { level: number; onClose: () => void };

/** Search lists the rest. */
const MAX_PLACE_COUNT = 2;

/** Asks where a loop of `level` starts, then opens its preview. */
export function StartPointDialog({ level, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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

  function openPreview(origin: NamedPoint) {
    onClose();
    navigation.navigate('RoutePreview', { kind: 'practice', level, origin });
  }

  function openSearch() {
    onClose();
    navigation.navigate('Search', { purpose: 'practice_origin', level });
  }

  return (
    <Dialog
      isVisible
      title={t('exposure.startPoint.title')}
      message={t('exposure.startPoint.message')}
      onDismiss={onClose}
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
            onPress={() => openPreview(ownPosition)}
          />
        </Card>
      )}
      {places.slice(0, MAX_PLACE_COUNT).map(({ id, label, lat, lng }) => (
        <Card key={id} hasPadding={false}>
          <ListRow
            icon={getPlaceIcon(label)}
            title={label}
            onPress={() => openPreview({ label, point: { lat, lng } })}
          />
        </Card>
      ))}
      <Card hasPadding={false}>
        <ListRow
          icon="magnify"
          title={t('exposure.startPoint.search')}
          onPress={openSearch}
        />
      </Card>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Dialog>
  );
}
