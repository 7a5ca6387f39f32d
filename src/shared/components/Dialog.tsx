import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, type Tone } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsReduceMotionEnabled } from '../hooks/useIsReduceMotionEnabled';
import { useModalQueue } from '../hooks/useModalQueue';
import { AppText } from './AppText';
import { ScrollTargetContext } from './AutoScrollView';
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
  /** Fields and buttons, stacked, with the primary action first. */
  children: ReactNode;
};

/** Any larger, and the text would push the buttons off a small screen. */
const MAX_FONT_SIZE_MULTIPLIER = 1.5;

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
  // Large text needs the icon's room and the margins, to keep the buttons in view.
  const isLargeText = useIsLargeText();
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
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.dialog, safeArea]}
          contentContainerStyle={[
            styles.content,
            isLargeText && styles.narrowMargins,
          ]}
        >
          {icon && !isLargeText && (
            <IconBadge icon={icon} tone={tone} size={52} />
          )}
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          >
            {title}
          </AppText>
          {!!message && (
            <AppText
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
            >
              {message}
            </AppText>
          )}
          <View style={styles.actions}>
            {/* A field in here must not scroll the screen behind. */}
            <ScrollTargetContext value={null}>{children}</ScrollTargetContext>
          </View>
        </ScrollView>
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
  narrowMargins: { padding: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
