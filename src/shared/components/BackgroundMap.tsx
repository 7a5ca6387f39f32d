import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { MapViewProps } from '../../platform/map/MapView';
import { usePlatform } from '../../platform/PlatformContext';
import { mapColors } from '../constants/theme';

type Props = MapViewProps & {
  /** Absolutely positioned over the map. */
  children?: ReactNode;
};

const FADE_HEIGHT = 56;

/** A full-screen map that fades out towards the status bar, so that no label runs under the clock. */
export function BackgroundMap({ children, ...mapProps }: Props) {
  const { MapView } = usePlatform();
  const { top } = useSafeAreaInsets();
  const gradientId = useId();
  const scrimHeight = top + FADE_HEIGHT;
  const color = mapColors[mapProps.theme].land;
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView {...mapProps} />
      {top > 0 && (
        <View aria-hidden style={styles.scrim}>
          <Svg width="100%" height={scrimHeight}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset={top / scrimHeight} stopColor={color} />
                <Stop offset={1} stopColor={color} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ scrim: { pointerEvents: 'none' } });
