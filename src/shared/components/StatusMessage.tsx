import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** An empty, error or offline state: an icon, a line and one action. */
export function StatusMessage({ icon, tone, title, message, action }: Props) {
  // Large text needs the icon's room and the margins, to keep the action in view.
  const isLargeText = useIsLargeText();
  return (
    <View
      aria-live="polite"
      style={[styles.container, !isLargeText && styles.inset]}
    >
      {!isLargeText && <IconBadge icon={icon} tone={tone} size={72} />}
      <View style={styles.text}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  inset: { padding: spacing.lg },
  text: { gap: spacing.xs, maxWidth: 320 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
