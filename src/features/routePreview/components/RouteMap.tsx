import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapCamera } from '../../../platform/map/MapView';
import type { Point, Route } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { BackgroundMap } from '../../../shared/components/BackgroundMap';
import {
  colors,
  radii,
  spacing,
  touchTargets,
} from '../../../shared/constants/theme';
import { createRouteMarkers } from '../../../shared/utils/createRouteMarkers';
import { decodePolyline } from '../../../shared/utils/polyline';

type Props = {
  route: Route | undefined;
  alternativeRoute: Route | undefined;
  destination: Point;
  /** A step or stress event to zoom in on. */
  focusedPoint: Point | null;
  sheetHeight: number;
};

const AREA_ZOOM = 14;
const JUNCTION_ZOOM = 17;

export function RouteMap({
  route,
  alternativeRoute,
  destination,
  focusedPoint,
  sheetHeight,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const routeLine = useMemo(
    () => route && decodePolyline(route.polyline),
    [route],
  );
  const alternativeLine = useMemo(
    () => alternativeRoute && decodePolyline(alternativeRoute.polyline),
    [alternativeRoute],
  );
  // The margins keep the route clear of the buttons and the attribution.
  const padding = useMemo(
    () => ({
      ...insets,
      top: insets.top + touchTargets.minimum,
      bottom: sheetHeight + spacing.sm,
    }),
    [insets, sheetHeight],
  );

  // The camera stays on the last routes while their replacement loads.
  const routePoints = useMemo(
    () => routeLine?.concat(alternativeLine ?? []),
    [alternativeLine, routeLine],
  );
  const [fitPoints, setFitPoints] = useState(routePoints);
  if (routePoints && routePoints !== fitPoints) {
    setFitPoints(routePoints);
  }

  const camera = useMemo((): MapCamera => {
    if (focusedPoint) {
      return { mode: 'center', center: focusedPoint, zoom: JUNCTION_ZOOM };
    }
    return fitPoints
      ? { mode: 'fit', points: fitPoints }
      : { mode: 'center', center: destination, zoom: AREA_ZOOM };
  }, [destination, fitPoints, focusedPoint]);

  const markers = useMemo(
    () =>
      createRouteMarkers(
        route?.stress_events ?? [],
        routeLine?.at(-1) ?? destination,
        routeLine?.[0],
      ),
    [destination, route, routeLine],
  );

  return (
    <BackgroundMap
      isInteractive
      theme="night"
      accessibilityLabel={t('routePreview.map')}
      camera={camera}
      padding={padding}
      routeLine={routeLine}
      alternativeLine={alternativeLine}
      markers={markers}
    >
      <AppText
        variant="label"
        color="textSecondary"
        // Any larger, and it would cover the map provider's logo.
        maxFontSizeMultiplier={1}
        style={[
          styles.attribution,
          { right: insets.right + spacing.sm, bottom: sheetHeight },
        ]}
      >
        {t('routePreview.attribution')}
      </AppText>
    </BackgroundMap>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    marginBottom: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.sm,
    backgroundColor: colors.overlay,
    fontWeight: '400',
  },
});
