import { StyleSheet, View } from 'react-native';
import {
  maxFontScales,
  radii,
  spacing,
  tints,
  type Tone,
} from '../constants/theme';
import { useIsCompactWithKeyboard } from '../hooks/useIsCompactWithKeyboard';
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

const HALO_SIZES = [136, 104] as const;

/** An empty, error or offline state: an icon, a line and one action. */
export function StatusMessage({
  icon,
  tone = 'accent',
  title,
  message,
  action,
}: Props) {
  const isLargeText = useIsLargeText();
  const isCompactWithKeyboard = useIsCompactWithKeyboard();
  // The icon and the margins give way, to keep the action in view.
  const isSpacious = !isLargeText && !isCompactWithKeyboard;
  return (
    <View
      aria-live="polite"
      style={[styles.container, isSpacious && styles.inset]}
    >
      {isSpacious && (
        <View style={styles.icon}>
          {HALO_SIZES.map(size => (
            <View
              key={size}
              style={[
                styles.halo,
                { width: size, height: size, backgroundColor: tints[tone] },
              ]}
            />
          ))}
          <IconBadge icon={icon} tone={tone} size={72} />
        </View>
      )}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="title"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {!!message && (
          <AppText
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={maxFontScales.limited}
          >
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
  inset: { padding: spacing.md },
  icon: {
    height: HALO_SIZES[0],
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { position: 'absolute', borderRadius: radii.full, opacity: 0.35 },
  text: { gap: spacing.sm, maxWidth: 320 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
