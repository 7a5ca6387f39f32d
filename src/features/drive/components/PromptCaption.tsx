import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useDriveStore } from '../hooks/useDriveStore';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { DriveText } from './DriveText';

// Past either limit, a long prompt would gain a line that covers the vehicle.
const MIN_WIDTH_FOR_ICON = 360;
const MAX_FONT_SIZE_MULTIPLIER = 1.125;

export function PromptCaption() {
  const isCompact = useIsShortWindow();
  const { width, height } = useWindowDimensions();
  const hasRoomForIcon = Math.min(width, height) >= MIN_WIDTH_FOR_ICON;
  const caption = useDriveStore(view => view.promptCaption);
  if (caption === null) {
    return null;
  }
  return (
    <View style={[styles.caption, isCompact && styles.compact]}>
      {hasRoomForIcon && <Icon name="waveform" color="success" />}
      <DriveText
        variant={isCompact ? 'caption' : 'body'}
        maxFontSizeMultiplier={isCompact ? 1 : MAX_FONT_SIZE_MULTIPLIER}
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
    paddingVertical: 11,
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
