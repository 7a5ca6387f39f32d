import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { colors, mapColors } from '../../../shared/constants/theme';
import { IllustrationFrame } from './IllustrationFrame';

type Props = {
  /** SVG path data. The route ends at `destination`. */
  routePath: string;
  destination: { x: number; y: number };
  /** Drawn over the route. */
  children: ReactNode;
};

const map = mapColors.night;

const TREES = [
  { x: 30, y: 92, radius: 9 },
  { x: 50, y: 80, radius: 6 },
  { x: 66, y: 100, radius: 8 },
  { x: 180, y: 284, radius: 8 },
  { x: 202, y: 296, radius: 10 },
  { x: 172, y: 308, radius: 6 },
  { x: 290, y: 216, radius: 7 },
  { x: 310, y: 206, radius: 5 },
];

/** A small town with a route through it. */
export function StreetMap({ routePath, destination, children }: Props) {
  return (
    <IllustrationFrame>
      <Path
        d="M0 62C40 54 96 66 98 96S40 124 0 120ZM150 280C170 262 222 266 226 296S196 334 168 328 136 294 150 280ZM268 204C284 190 330 190 332 210S300 238 280 232 260 212 268 204Z"
        fill={map.green}
      />
      <Path
        d="M360 268C316 262 280 296 286 330S300 356 304 360H360Z"
        fill={map.water}
      />
      <Path
        d="M142 54h34v40h-34zM186 54h38v22h-38zM142 104h34v24h-34zM186 88h38v40h-38zM144 156h36v8h-36zM190 156h34v8h-34zM258 52h38v44h-38zM320 50h40v30h-40zM258 126h36v38h-36zM320 112h40v50h-40zM14 140h36v24h-36zM62 140h48v24h-48zM8 198h34v32h-34zM72 198h38v28h-38zM146 200h36v34h-36zM192 200h32v22h-32zM20 264h40v30h-40zM72 262h38v50h-38z"
        fill={map.building}
        stroke={map.building}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      {TREES.map(({ x, y, radius }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={radius}
          fill={colors.illustrationFoliage}
          opacity={0.55}
        />
      ))}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M0 36H360M128 36V180M0 246H360M240 180V360M308 36V180M56 180V246M128 144H240"
          stroke={map.minorRoad}
          strokeWidth={7}
        />
        <Path
          d="M0 180H360M128 180V360M240 180V0"
          stroke={map.minorRoad}
          strokeWidth={16}
        />
        <Path d={routePath} stroke={colors.routeCasing} strokeWidth={13} />
        <Path d={routePath} stroke={colors.accent} strokeWidth={8} />
      </G>
      <Circle
        cx={destination.x}
        cy={destination.y}
        r={11}
        fill={colors.success}
        stroke={colors.background}
        strokeWidth={3}
      />
      {children}
    </IllustrationFrame>
  );
}
