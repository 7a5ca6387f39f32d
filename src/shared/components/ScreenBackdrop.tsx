import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors, type Tone } from '../constants/theme';

type Props = { tone: Tone };

export function ScreenBackdrop({ tone }: Props) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="20%" r="75%">
            <Stop offset={0} stopColor={colors[tone]} stopOpacity={0.14} />
            <Stop offset={1} stopColor={colors[tone]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: 380,
    pointerEvents: 'none',
  },
});
