import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, type Tone } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { AutoScrollView } from './AutoScrollView';
import { ScreenBackdrop } from './ScreenBackdrop';

type Props = {
  header?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls by itself, and pads its end if there is no footer. */
  isScrollable?: boolean;
  backdropTone?: Tone;
  children: ReactNode;
};

/** The frame of every screen that has no map. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  backdropTone,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const bottomPadding = { paddingBottom: bottomInset };
  return (
    <View style={[styles.screen, safeArea]}>
      {backdropTone && <ScreenBackdrop tone={backdropTone} />}
      {/* Edge to edge, Android does not resize the window for the keyboard, so both phones need this. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <AutoScrollView
            overflowStyle={!!footer && styles.divided}
            contentStyle={[styles.content, !footer && bottomPadding]}
          >
            {children}
          </AutoScrollView>
        ) : (
          <View style={[styles.fill, !!footer && styles.divided]}>
            {children}
          </View>
        )}
        {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: {
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
});
