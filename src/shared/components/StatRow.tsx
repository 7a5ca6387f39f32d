import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';

type Props = {
  stats: readonly { value: string; label: string }[];
  isLarge?: boolean;
};

export function StatRow({ stats, isLarge = false }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.row}>
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          style={
            isLargeText
              ? styles.line
              : [styles.cell, index > 0 && styles.divided]
          }
        >
          <AppText variant={isLarge ? 'title' : 'heading'} align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  cell: { flex: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
