import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../src/platform/map/MapView';

/** Draws nothing. A test reads its props through `UNSAFE_getByType(FakeMapView)`. */
export function FakeMapView({ accessibilityLabel, theme }: MapViewProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      testID={`${theme}-map`}
      style={StyleSheet.absoluteFill}
    />
  );
}
