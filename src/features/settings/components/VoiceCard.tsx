import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { PremiumBadge } from '../../../shared/components/PremiumBadge';
import { SelectionMark } from '../../../shared/components/SelectionMark';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/constants/theme';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import type { Voice } from '../../../shared/voices';

type Props = {
  voice: Voice;
  isSelected: boolean;
  isLocked: boolean;
  isPlaying: boolean;
  onSelect: () => void;
  onTogglePreview: () => void;
};

export function VoiceCard({
  voice: { name, accent },
  isSelected,
  isLocked,
  isPlaying,
  onSelect,
  onTogglePreview,
}: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const labelParts = [name, accent, ...(isLocked ? [t('common.premium')] : [])];
  return (
    <Card isSelected={isSelected} hasPadding={false} style={styles.card}>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        color="accent"
        label={t(`settings.voice.${isPlaying ? 'stop' : 'play'}`, { name })}
        onPress={onTogglePreview}
      />
      <Touchable
        role="radio"
        label={labelParts.join(', ')}
        aria-checked={isSelected}
        onPress={onSelect}
        style={[styles.choice, isLargeText && isLocked && styles.stacked]}
      >
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {accent}
          </AppText>
        </View>
        {isLocked ? (
          <PremiumBadge />
        ) : (
          <SelectionMark isSelected={isSelected} />
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 14,
    paddingLeft: 12,
    paddingRight: spacing.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  text: { flexGrow: 1, flexShrink: 1 },
});
