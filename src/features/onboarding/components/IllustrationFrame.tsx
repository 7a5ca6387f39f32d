import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { IllustrationSlot } from '../../../shared/components/IllustrationSlot';
import { colors, mapColors, radii } from '../../../shared/constants/theme';

type Props = {
  /** SVG shapes on a 360 by 360 canvas, which is cropped around its centre. */
  children: ReactNode;
};

/** Any less crops the drawing's subject. */
const MIN_HEIGHT = 100;

export function IllustrationFrame({ children }: Props) {
  return (
    <IllustrationSlot minHeight={MIN_HEIGHT}>
      <View style={styles.frame}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 360 360"
          preserveAspectRatio="xMidYMid slice"
        >
          {children}
        </Svg>
      </View>
    </IllustrationSlot>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 12,
    left: 0,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: radii.xl,
    backgroundColor: mapColors.night.land,
    overflow: 'hidden',
  },
});
