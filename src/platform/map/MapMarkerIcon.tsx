import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../../shared/components/Icon';
import { colors, radii } from '../../shared/constants/theme';
import type { MapMarker } from './MapView';

type Props = { kind: MapMarker['kind'] | 'vehicle' };

/** A marker's artwork, anchored at its centre. */
export function MapMarkerIcon({ kind }: Props) {
  switch (kind) {
    case 'vehicle':
      return (
        <Svg width={68} height={68}>
          <Circle cx={34} cy={34} r={34} fill={colors.accentHalo} />
          <Circle cx={34} cy={34} r={26} fill={colors.text} />
          <Path d="M34 20 45 46 34 40 23 46Z" fill={colors.accentDeep} />
        </Svg>
      );
    case 'user_location':
      return (
        <View style={[styles.circle, styles.halo]}>
          <View style={[styles.circle, styles.userLocation]} />
        </View>
      );
    case 'origin':
      return <View style={[styles.circle, styles.origin]} />;
    case 'destination':
      return (
        <View style={[styles.circle, styles.destination]}>
          <Icon name="flag-variant" size={16} color="onAccent" />
        </View>
      );
    case 'stress_event':
      return <View style={[styles.circle, styles.stressEvent]} />;
  }
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  halo: { width: 60, height: 60, backgroundColor: colors.accentHalo },
  userLocation: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.accent,
  },
  origin: {
    width: 18,
    height: 18,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.text,
  },
  destination: {
    width: 30,
    height: 30,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
  stressEvent: {
    width: 16,
    height: 16,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.caution,
  },
});
