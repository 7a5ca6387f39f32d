import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  MapCamera,
  MapMarker,
  MapPadding,
} from '../../../platform/map/MapView';
import { BackgroundMap } from '../../../shared/components/BackgroundMap';
import { IconButton } from '../../../shared/components/IconButton';
import { spacing } from '../../../shared/constants/theme';
import { useCurrentPosition } from '../../location/hooks/useCurrentPosition';

type Props = { padding: MapPadding };

const STREET_ZOOM = 15.5;
const TOWN_ZOOM = 13;
const GREAT_BRITAIN_CAMERA: MapCamera = {
  mode: 'center',
  center: { lat: 54, lng: -2.5 },
  zoom: 5,
};

export function HomeMap({ padding }: Props) {
  const { t } = useTranslation();
  const { position } = useCurrentPosition();
  // After a pan the camera keeps its identity, so the map stays where it was put.
  const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);

  const camera = useMemo((): MapCamera => {
    if (frozenCamera) {
      return frozenCamera;
    }
    if (!position) {
      return GREAT_BRITAIN_CAMERA;
    }
    const zoom = position.source === 'coverage' ? TOWN_ZOOM : STREET_ZOOM;
    return { mode: 'center', center: position.point, zoom };
  }, [frozenCamera, position]);
  const markers = useMemo(
    (): MapMarker[] =>
      position?.source === 'live'
        ? [{ id: 'driver', kind: 'user_location', point: position.point }]
        : [],
    [position],
  );

  return (
    <BackgroundMap
      isInteractive
      theme="night"
      accessibilityLabel={t('home.map')}
      camera={camera}
      padding={padding}
      markers={markers}
      onUserPan={() => setFrozenCamera(camera)}
    >
      {position?.source === 'live' && (
        <View
          style={[
            styles.recenter,
            {
              right: padding.right + spacing.md,
              bottom: padding.bottom + spacing.md,
            },
          ]}
        >
          <IconButton
            icon={frozenCamera ? 'crosshairs' : 'crosshairs-gps'}
            variant="overlay"
            color="accent"
            label={t('home.recenter')}
            onPress={() => setFrozenCamera(null)}
          />
        </View>
      )}
    </BackgroundMap>
  );
}

const styles = StyleSheet.create({ recenter: { position: 'absolute' } });
