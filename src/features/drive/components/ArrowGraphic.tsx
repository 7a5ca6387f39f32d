import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors, type ColorName } from '../../../shared/constants/theme';
import { ARROW_VIEW_SIZE, type ArrowShape } from './arrowShapes';

type Props = { shapes: readonly ArrowShape[]; size: number; color: ColorName };

const STROKE_WIDTH = 6.5;
const DIMMED_OPACITY = 0.28;
const HEAD_PATH = 'M-8.5 0H8.5L0-11.5Z';
const MIRROR_TRANSFORM = `matrix(-1 0 0 1 ${ARROW_VIEW_SIZE} 0)`;

/** Decorative: the text beside it carries the instruction. */
export function ArrowGraphic({ shapes, size, color }: Props) {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${ARROW_VIEW_SIZE} ${ARROW_VIEW_SIZE}`}
      >
        {shapes.map(
          (
            { path, head, contextPath, isMirrored, isDimmed, weight = 1 },
            index,
          ) => (
            <G
              key={index}
              transform={isMirrored ? MIRROR_TRANSFORM : undefined}
              opacity={isDimmed ? DIMMED_OPACITY : 1}
              fill="none"
              stroke={colors[color]}
              strokeWidth={STROKE_WIDTH * weight}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {!!contextPath && (
                <Path d={contextPath} opacity={DIMMED_OPACITY} />
              )}
              <Path d={path} />
              <Path
                d={HEAD_PATH}
                transform={`translate(${head.x} ${head.y}) rotate(${head.bearingDeg}) scale(${weight})`}
                fill={colors[color]}
                strokeWidth={2.5}
              />
            </G>
          ),
        )}
      </Svg>
    </View>
  );
}
