import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { SegmentedProgress } from '../../../shared/components/SegmentedProgress';
import type { LevelProgress } from '../levelProgress';

type Props = { progress: LevelProgress };

export function LevelProgressBar({ progress }: Props) {
  const { t } = useTranslation();
  const value = progress.completionCount;
  const total = progress.definition.completions_to_unlock_next;
  const label =
    value > total
      ? t('exposure.driveCount', { value })
      : t('exposure.driveCountOfTotal', { value, total });
  return (
    <View style={styles.row}>
      <SegmentedProgress label={label} value={value} total={total} />
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
