import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { IllustrationSlot } from '../../../shared/components/IllustrationSlot';
import { colors, mapColors, spacing } from '../../../shared/constants/theme';

/** Any less shows only a strip of sky. */
const MIN_HEIGHT = 112;

const TREES = [
  { x: 66, y: 126, scale: 1 },
  { x: 90, y: 128, scale: 0.72 },
  { x: 300, y: 122, scale: 0.6 },
  { x: 320, y: 121, scale: 0.85 },
  { x: 104, y: 186, scale: 1.25 },
];

/** A road winding through hills at sunrise. */
export function RoadIllustration() {
  const id = useId();
  return (
    <IllustrationSlot minHeight={MIN_HEIGHT} style={styles.fullWidth}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 260"
        preserveAspectRatio="xMidYMin slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id={`${id}sky`}>
            <Stop offset={0} stopColor={colors.caution} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.caution} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}road`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} />
            <Stop offset={1} stopColor={colors.accentDeep} />
          </LinearGradient>
        </Defs>
        <Circle cx={224} cy={72} r={72} fill={`url(#${id}sky)`} />
        <Circle cx={224} cy={68} r={26} fill={colors.caution} />
        <Path
          d="M0 62C44 36 92 40 140 62S214 84 262 68 350 38 390 52V260H0Z"
          fill={mapColors.night.minorRoad}
        />
        <Path
          d="M0 100C56 78 120 80 176 87S300 100 390 78V260H0Z"
          fill={colors.exposureCard}
        />
        <Path
          d="M0 130C70 112 130 134 200 130S320 108 390 124V260H0Z"
          fill={colors.promptCaption}
        />
        <Path
          d="M0 186C80 160 150 190 230 190S340 180 390 196V260H0Z"
          fill={mapColors.night.green}
        />
        <Path
          d="M216 91C196 96 156 100 156 116 156 136 226 136 226 160 226 188 110 200 62 260H226C250 216 296 196 288 158 281 124 184 126 184 114 184 104 212 99 226 92Z"
          fill={`url(#${id}road)`}
        />
        <Path
          d="M144 260C180 208 261 192 257 159 254 130 170 131 170 115 170 104 196 99 212 94"
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.85}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="8 11"
        />
        {TREES.map(({ x, y, scale }) => (
          <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
            <Rect
              x={-11}
              y={-38}
              width={22}
              height={32}
              rx={11}
              fill={colors.illustrationFoliage}
            />
            <Path
              d="M0 2V-18"
              stroke={colors.background}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </G>
        ))}
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={`${id}fade`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.62} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.99} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}fade)`} />
      </Svg>
    </IllustrationSlot>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.md },
});
