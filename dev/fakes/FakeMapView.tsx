import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../src/platform/map/MapView';

/** Draws nothing. A test reads its props through `UNSAFE_getByType(FakeMapView)`. */
export function FakeMapView({ accessibilityLabel }: MapViewProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={StyleSheet.absoluteFill}
    />
  );
}
