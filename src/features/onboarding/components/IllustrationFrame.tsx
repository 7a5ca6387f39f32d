import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { colors, mapColors, radii } from '../../../shared/constants/theme';

type Props = {
  /** SVG shapes on a 360 by 360 canvas, which is cropped around its centre. */
  children: ReactNode;
};

/** Fills the height that the step's content leaves over. */
export function IllustrationFrame({ children }: Props) {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 360"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 88,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: radii.xl,
    backgroundColor: mapColors.night.land,
    overflow: 'hidden',
  },
});
