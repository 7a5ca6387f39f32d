import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { Card } from './Card';

type Props = { rowCount?: number };

/** Placeholder rows in the shape of `ListRow`. */
export function Skeleton({ rowCount = 3 }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.shape, styles.icon]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.subtitle]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 14,
  },
  lines: { flex: 1, gap: spacing.sm },
  shape: { borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
  icon: { width: 44, height: 44 },
  title: { width: '60%', height: 14 },
  subtitle: { width: '40%', height: 12 },
});
