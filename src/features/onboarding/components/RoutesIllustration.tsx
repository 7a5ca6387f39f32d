import { Circle, G, Path } from 'react-native-svg';
import { colors, mapColors } from '../../../shared/constants/theme';
import { IllustrationFrame } from './IllustrationFrame';

const map = mapColors.night;

/** A route that takes quiet roads beside a motorway. */
export function RoutesIllustration() {
  return (
    <IllustrationFrame>
      <Path
        d="M104 262C110 232 160 232 204 244S260 310 214 326 96 310 104 262ZM0 40C50 30 110 50 100 84S40 116 0 112Z"
        fill={map.green}
      />
      <Path
        d="M360 226C316 222 290 262 304 300S340 356 360 360Z"
        fill={map.water}
      />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M48 0V360M312 0V214M132 0 142 214M226 0 222 186M48 300 90 360M142 60H226M270 204 262 360"
          stroke={map.minorRoad}
          strokeWidth={6}
        />
        <Path
          d="M0 158C110 128 250 128 360 150"
          stroke={map.majorRoad}
          strokeWidth={20}
        />
        <Path
          d="M0 158C110 128 250 128 360 150"
          stroke={map.land}
          strokeWidth={1.5}
          strokeDasharray="7 8"
        />
        <Path
          d="M48 192C84 192 98 216 138 216S190 184 224 184 270 206 312 196"
          stroke={colors.accent}
          strokeWidth={8}
        />
      </G>
      <Circle
        cx={48}
        cy={192}
        r={8}
        fill={colors.text}
        stroke={colors.accent}
        strokeWidth={4}
      />
      <Circle
        cx={312}
        cy={196}
        r={11}
        fill={colors.success}
        stroke={colors.background}
        strokeWidth={3}
      />
    </IllustrationFrame>
  );
}
