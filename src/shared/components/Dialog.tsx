import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  maxFontScales,
  radii,
  spacing,
  type Tone,
} from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useIsCompactWithKeyboard } from '../hooks/useIsCompactWithKeyboard';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsReduceMotionEnabled } from '../hooks/useIsReduceMotionEnabled';
import { useModalQueue } from '../hooks/useModalQueue';
import { AppText } from './AppText';
import { AutoScrollView } from './AutoScrollView';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

type Props = {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Called by the system back action. */
  onDismiss: () => void;
  /** Fields and buttons, stacked. */
  children: ReactNode;
};

export function Dialog({
  isVisible,
  title,
  message,
  icon,
  tone,
  onDismiss,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const bottomInset = useBottomInset();
  const isLargeText = useIsLargeText();
  // The icon, the margins and then the message give way, to keep the buttons in view.
  const hasRoomForMessage = !useIsCompactWithKeyboard();
  const isSpacious = hasRoomForMessage && !isLargeText;
  const isPresented = useModalQueue(isVisible);
  const safeArea = {
    marginTop: insets.top + spacing.sm,
    marginBottom: bottomInset,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isPresented}
      animationType={isReduceMotionEnabled ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <AutoScrollView
          style={[styles.dialog, safeArea]}
          contentStyle={[styles.content, !isSpacious && styles.narrowMargins]}
        >
          {icon && isSpacious && (
            <IconBadge icon={icon} tone={tone} size={52} />
          )}
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={maxFontScales.limited}
          >
            {title}
          </AppText>
          {!!message && hasRoomForMessage && (
            <AppText
              color="textSecondary"
              maxFontSizeMultiplier={maxFontScales.limited}
            >
              {message}
            </AppText>
          )}
          <View style={styles.actions}>{children}</View>
        </AutoScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 440,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: colors.background,
  },
  content: { gap: 12, padding: spacing.lg },
  narrowMargins: { gap: spacing.sm, padding: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
