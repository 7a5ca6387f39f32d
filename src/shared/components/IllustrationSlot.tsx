import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayoutHeight } from '../hooks/useLayoutHeight';

type Props = {
  /** Below this height, the slot stays empty. */
  minHeight: number;
  style?: StyleProp<ViewStyle>;
  /** Positioned absolutely, so that they take no height from the content. */
  children: ReactNode;
};

/** Fills the height that a screen's content leaves over with a decorative drawing. */
export function IllustrationSlot({ minHeight, style, children }: Props) {
  const [height, handleLayout] = useLayoutHeight();
  return (
    <View aria-hidden style={[styles.slot, style]} onLayout={handleLayout}>
      {height >= minHeight && children}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { flexGrow: 1, overflow: 'hidden' } });
