import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import type { MapCamera, MapPadding } from '../../../platform/map/MapView';
import { usePlatform } from '../../../platform/PlatformContext';
import { BackgroundMap } from '../../../shared/components/BackgroundMap';
import { createRouteMarkers } from '../../../shared/utils/createRouteMarkers';
import { useDriveStore } from '../hooks/useDriveStore';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { getFollowZoom, getMapTheme, JOINING_ZOOM } from './mapAppearance';

type Props = { padding: MapPadding };

export function DriveMap({ padding }: Props) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const isCompact = useIsShortWindow();
  const routeLine = useDriveStore(view => view.routeLine);
  const stressEvents = useDriveStore(view => view.stressEvents);
  const vehicle = useDriveStore(view => view.vehicle);
  const isJoining = useDriveStore(
    view => view.guidanceStatus === 'joining_route',
  );
  const speedZoom = useDriveStore(({ speedMph }) =>
    speedMph === null ? null : getFollowZoom(speedMph, isCompact),
  );
  // An unknown speed, as in a tunnel, keeps the last zoom.
  const [lastSpeedZoom, setLastSpeedZoom] = useState(
    getFollowZoom(0, isCompact),
  );
  if (speedZoom !== null && speedZoom !== lastSpeedZoom) {
    setLastSpeedZoom(speedZoom);
  }
  const zoom = isJoining ? JOINING_ZOOM : lastSpeedZoom;

  const [startPoint] = routeLine;
  const pendingCenter = vehicle ? undefined : startPoint;
  const camera = useMemo(
    (): MapCamera =>
      pendingCenter
        ? { mode: 'center', center: pendingCenter, zoom }
        : { mode: 'follow', zoom },
    [pendingCenter, zoom],
  );
  const markers = useMemo(
    () => createRouteMarkers(stressEvents, routeLine.at(-1)),
    [routeLine, stressEvents],
  );
  const theme = startPoint
    ? getMapTheme(clock.getTimeMs(), startPoint)
    : 'night';

  return (
    <>
      <StatusBar
        barStyle={theme === 'day' ? 'dark-content' : 'light-content'}
      />
      <BackgroundMap
        isInteractive={false}
        theme={theme}
        accessibilityLabel={t('drive.map')}
        camera={camera}
        padding={padding}
        routeLine={routeLine}
        markers={markers}
        vehicle={vehicle ?? undefined}
      />
    </>
  );
}
