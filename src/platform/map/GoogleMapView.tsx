import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { colors, mapColors } from '../../shared/constants/theme';
import {
  getCameraPose,
  UNITED_KINGDOM_POSE,
  type Viewport,
} from './cameraPose';
import { GoogleMapLine } from './GoogleMapLine';
import { GoogleMapMarker } from './GoogleMapMarker';
import { createGoogleMapStyle } from './googleMapStyle';
import { MapMarkerIcon } from './MapMarkerIcon';
import type { MapViewProps } from './MapView';
import { toGoogleCamera, useGoogleMapCamera } from './useGoogleMapCamera';

type Props = MapViewProps & { viewport: Viewport };

function GoogleMap({
  camera,
  padding,
  theme,
  routeLine,
  alternativeLine,
  markers = [],
  vehicle,
  isInteractive,
  onUserPan,
  viewport,
}: Props) {
  const mapRef = useRef<MapView>(null);
  const [readyCount, setReadyCount] = useState(0);
  const [initialCamera] = useState(() =>
    toGoogleCamera(
      getCameraPose(camera, vehicle, viewport) ?? UNITED_KINGDOM_POSE,
    ),
  );
  const mapStyle = useMemo(
    () => createGoogleMapStyle(theme, isInteractive),
    [theme, isInteractive],
  );
  useGoogleMapCamera(mapRef, readyCount, camera, vehicle, viewport);
  const isFollowing = camera.mode === 'follow';
  const routeWidth = isFollowing ? 12 : 6;

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      customMapStyle={mapStyle}
      // The custom style sets every colour, so the system's dark scheme must not alter it.
      userInterfaceStyle="light"
      mapPadding={padding}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsBuildings={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onMapReady={() => setReadyCount(count => count + 1)}
      onPanDrag={isInteractive ? onUserPan : undefined}
    >
      {alternativeLine && (
        <GoogleMapLine
          points={alternativeLine}
          color={mapColors[theme].alternativeRoute}
          width={5}
          zIndex={1}
        />
      )}
      {routeLine && (
        <>
          <GoogleMapLine
            points={routeLine}
            color={colors.routeCasing}
            width={routeWidth + 4}
            zIndex={2}
          />
          <GoogleMapLine
            points={routeLine}
            color={colors.accent}
            width={routeWidth}
            zIndex={3}
          />
        </>
      )}
      {markers.map(({ id, kind, point }) => (
        <GoogleMapMarker key={`${kind}:${id}`} kind={kind} point={point} />
      ))}
      {vehicle && !isFollowing && (
        <GoogleMapMarker kind="vehicle" {...vehicle} />
      )}
    </MapView>
  );
}

/** Mounts the map after layout, so that its first frame has the right camera. */
export function GoogleMapView(props: MapViewProps) {
  const { accessibilityLabel, camera, padding, theme, vehicle } = props;
  const [size, setSize] = useState<Viewport | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: mapColors[theme].land },
      ]}
      onLayout={handleLayout}
    >
      {size && (
        <GoogleMap
          {...props}
          viewport={{
            width: size.width - padding.left - padding.right,
            height: size.height - padding.top - padding.bottom,
          }}
        />
      )}
      {/* The camera keeps the vehicle at this point. A marker would lag behind it. */}
      {vehicle && camera.mode === 'follow' && (
        <View style={[styles.paddedArea, padding]}>
          <MapMarkerIcon kind="vehicle" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paddedArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
