import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapMarkerIcon } from '../../../src/platform/map/MapMarkerIcon';
import type { MapViewProps } from '../../../src/platform/map/MapView';
import type { Point } from '../../../src/shared/api/types';
import { mapColors } from '../../../src/shared/constants/theme';
import { applyCamera, followVehicle } from './mapCamera';
import type { LineSourceId } from './mapStyle';
import { PreviewMarker } from './PreviewMarker';
import { useMapLibreMap } from './useMapLibreMap';

const MAX_POSE_INTERVAL_MS = 1000;
const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;

function useLine(
  map: MapLibreMap | null,
  sourceId: LineSourceId,
  points: readonly Point[] | undefined,
) {
  useEffect(() => {
    map?.getSource<GeoJSONSource>(sourceId)?.setData({
      type: 'MultiLineString',
      coordinates: points ? [points.map(({ lat, lng }) => [lng, lat])] : [],
    });
  }, [map, sourceId, points]);
}

/** The stand-in for the phone's Google map. It draws the imported road data. */
export function PreviewMapView({
  camera,
  padding,
  theme,
  accessibilityLabel,
  routeLine,
  alternativeLine,
  markers = [],
  vehicle,
  isInteractive,
  onUserPan,
}: MapViewProps) {
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const map = useMapLibreMap(container, theme, isInteractive);
  const lastPoseTimeMs = useRef(0);
  const followZoom = camera.mode === 'follow' ? camera.zoom : null;
  const hasVehicle = vehicle !== undefined;
  const { top, right, bottom, left } = padding;

  useLine(map, 'route', routeLine);
  useLine(map, 'alternative', alternativeLine);

  // While following, a new zoom is eased in with the next pose.
  const fixedCamera = camera.mode === 'follow' ? null : camera;
  const resetCamera = useEffectEvent(() => {
    if (map) {
      applyCamera(map, camera, padding, vehicle);
    }
  });
  useEffect(
    () => resetCamera(),
    [map, fixedCamera, hasVehicle, top, right, bottom, left],
  );

  useEffect(() => {
    if (map && vehicle && followZoom !== null) {
      // On a scaled clock, poses arrive faster than one a second.
      const intervalMs = performance.now() - lastPoseTimeMs.current;
      lastPoseTimeMs.current += intervalMs;
      const durationMs = Math.min(intervalMs, MAX_POSE_INTERVAL_MS);
      followVehicle(map, vehicle, followZoom, durationMs);
    }
  }, [map, vehicle, followZoom]);

  const reportUserPan = useEffectEvent(() => onUserPan?.());
  useEffect(() => {
    const subscriptions = [
      map?.on('dragstart', () => reportUserPan()),
      map?.on('wheel', () => reportUserPan()),
      // A screen lower in the stack has no size, so a fit made there is wrong.
      map?.on('resize', () => resetCamera()),
    ];
    return () =>
      subscriptions.forEach(subscription => subscription?.unsubscribe());
  }, [map]);

  return (
    <View
      role="img"
      aria-label={accessibilityLabel}
      testID={`${theme}-map`}
      style={[styles.map, { backgroundColor: mapColors[theme].land }]}
    >
      <div
        aria-hidden

        ref={setContainer}
        style={CONTAINER_STYLE}
      />
      {map &&
        markers.map(({ id, kind, point }) => (
          <PreviewMarker key={id} map={map} kind={kind} point={point} />
        ))}
      {map && vehicle && followZoom === null && (
        <PreviewMarker map={map} kind="vehicle" {...vehicle} />
      )}
      {vehicle && followZoom !== null && (
        <View style={[styles.paddedArea, padding]}>
          <MapMarkerIcon kind="vehicle" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0 },
  paddedArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
