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
import { useIsReduceMotionEnabled } from '../hooks/useIsReduceMotionEnabled';
import { AppText } from './AppText';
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
  const safeArea = {
    marginTop: insets.top + spacing.sm,
    marginBottom: Math.max(insets.bottom, spacing.md),
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      animationType={isReduceMotionEnabled ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.dialog, safeArea]}
          contentContainerStyle={styles.content}
        >
          {icon && <IconBadge icon={icon} tone={tone} size={52} />}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {!!message && <AppText color="textSecondary">{message}</AppText>}
          <View style={styles.actions}>{children}</View>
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
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
