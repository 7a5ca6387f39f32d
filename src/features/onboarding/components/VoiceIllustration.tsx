import { Circle, Rect } from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';
import { IllustrationFrame } from './IllustrationFrame';

const CENTER = 180;
const RING_RADII = [190, 140, 92];
const BAR_HEIGHTS = [10, 22, 40, 28, 58, 78, 50, 66, 34, 20, 10];
const BAR_WIDTH = 8;
const BAR_PITCH = 14;

/** A waveform inside soft rings. */
export function VoiceIllustration() {
  const waveformWidth = (BAR_HEIGHTS.length - 1) * BAR_PITCH + BAR_WIDTH;
  return (
    <IllustrationFrame>
      {RING_RADII.map(radius => (
        <Circle
          key={radius}
          cx={CENTER}
          cy={CENTER}
          r={radius}
          fill={colors.success}
          opacity={0.05}
        />
      ))}
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={CENTER - waveformWidth / 2 + index * BAR_PITCH}
          y={CENTER - height / 2}
          width={BAR_WIDTH}
          height={height}
          rx={BAR_WIDTH / 2}
          fill={colors.success}
        />
      ))}
    </IllustrationFrame>
  );
}
