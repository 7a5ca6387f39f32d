import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';

type Props = { size: number };

/** The road from assets/brand/icon.svg. */
const ROAD_PATH = 'M35 80H58a13 13 0 0 0 0-26H50a13 13 0 0 1 0-26H73';

export function BrandMark({ size }: Props) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="18 18 72 72">
      <G fill="none" strokeLinecap="round">
        <Path d={ROAD_PATH} stroke={colors.accent} strokeWidth={16} />
        <Path
          d={ROAD_PATH}
          stroke={colors.background}
          strokeWidth={2.2}
          strokeDasharray="5 8.06"
        />
      </G>
    </Svg>
  );
}
