import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  /** A small line above the title. */
  overline?: string;
  subtitle?: string;
  subtitleLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  /** Describes `trailing` to a screen reader. */
  trailingLabel?: string;
  onPress?: () => void;
};

export function ListRow({
  title,
  overline,
  subtitle,
  subtitleLineCount,
  icon,
  tone,
  trailing,
  trailingLabel,
  onPress,
}: Props) {
  // Large text needs the icon's room, or long words break.
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.text}>
        {!!overline && (
          <AppText variant="label" color="textSecondary">
            {overline}
          </AppText>
        )}
        <AppText
          variant={overline ? 'heading' : 'bodyStrong'}
          numberOfLines={3}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = [overline, title, subtitle, trailingLabel]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
  },
  text: { flex: 1 },
});
