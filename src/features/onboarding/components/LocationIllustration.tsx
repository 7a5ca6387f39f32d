import { Circle, Path } from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';
import { StreetMap } from './StreetMap';

/** The driver's position on a route. */
export function LocationIllustration() {
  return (
    <StreetMap
      routePath="M128 360V196Q128 180 144 180H224Q240 180 240 164V84"
      destination={{ x: 240, y: 84 }}
    >
      <Circle cx={180} cy={180} r={58} fill={colors.accent} opacity={0.08} />
      <Circle cx={180} cy={180} r={36} fill={colors.accentHalo} />
      <Circle cx={180} cy={180} r={21} fill={colors.text} />
      <Path d="M192 180 171 189 176 180 171 171Z" fill={colors.accentDeep} />
    </StreetMap>
  );
}
