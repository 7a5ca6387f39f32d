import { Circle, Path } from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';
import { StreetMap } from './StreetMap';

/** A route that takes side streets around a busy stretch of the main road. */
export function RoutesIllustration() {
  return (
    <StreetMap
      routePath="M48 180H116Q128 180 128 168V156Q128 144 140 144H228Q240 144 240 156V168Q240 180 252 180H316"
      destination={{ x: 316, y: 180 }}
    >
      <Path
        d="M152 180H216"
        stroke={colors.caution}
        strokeWidth={7}
        strokeLinecap="round"
        strokeDasharray="7 12"
      />
      <Circle
        cx={48}
        cy={180}
        r={8}
        fill={colors.text}
        stroke={colors.accent}
        strokeWidth={4}
      />
    </StreetMap>
  );
}
