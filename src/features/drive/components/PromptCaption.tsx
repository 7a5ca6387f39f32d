import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useIsCompactHeight } from '../../../shared/hooks/useIsCompactHeight';
import { useDriveStore } from '../hooks/useDriveStore';
import { DriveText } from './DriveText';

/** Below this window width, the icon or larger text would add a line that covers the vehicle. */
const MIN_REGULAR_WIDTH = 360;

export function PromptCaption() {
  const isCompact = useIsCompactHeight();
  const { width, height } = useWindowDimensions();
  const isNarrow = Math.min(width, height) < MIN_REGULAR_WIDTH;
  const caption = useDriveStore(view => view.promptCaption);
  if (caption === null) {
    return null;
  }
  return (
    <View style={[styles.caption, isCompact && styles.compact]}>
      {!isNarrow && <Icon name="waveform" color="success" />}
      <DriveText
        variant={isCompact ? 'caption' : 'body'}
        allowFontScaling={!isNarrow}
        style={styles.text}
      >
        {caption}
      </DriveText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.promptCaption,
  },
  compact: {
    gap: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
