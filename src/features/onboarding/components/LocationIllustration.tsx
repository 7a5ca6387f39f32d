import { Circle, G, Path } from 'react-native-svg';
import { colors, mapColors } from '../../../shared/constants/theme';
import { IllustrationFrame } from './IllustrationFrame';

const map = mapColors.night;

/** A street map with the driver on a route. */
export function LocationIllustration() {
  return (
    <IllustrationFrame>
      <Path
        d="M0 60C40 50 96 84 92 120S30 150 0 146ZM360 222C316 214 268 232 272 272S330 318 360 310Z"
        fill={map.green}
      />
      <Path d="M0 300C50 280 84 316 96 360H0Z" fill={map.water} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M0 36C90 20 190 60 360 28M122 38 128 180M0 250C70 236 150 262 244 246L250 360M244 246 240 180M310 36 300 180M60 180 52 244M128 110H236"
          stroke={map.minorRoad}
          strokeWidth={7}
        />
        <Path
          d="M0 180H360M128 180V360M240 180V0"
          stroke={map.minorRoad}
          strokeWidth={16}
        />
        <Path
          d="M128 360V204Q128 180 152 180H216Q240 180 240 156V84"
          stroke={colors.accent}
          strokeWidth={9}
        />
      </G>
      <Circle cx={240} cy={84} r={13} fill={colors.background} />
      <Circle cx={240} cy={84} r={10} fill={colors.success} />
      <Circle cx={180} cy={180} r={58} fill={colors.accent} opacity={0.08} />
      <Circle cx={180} cy={180} r={36} fill={colors.accentHalo} />
      <Circle cx={180} cy={180} r={21} fill={colors.text} />
      <Path d="M192 180 171 189 176 180 171 171Z" fill={colors.accentDeep} />
    </IllustrationFrame>
  );
}
