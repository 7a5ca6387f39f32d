import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';

type Props = {
  stats: readonly { value: string; label: string }[];
  isLarge?: boolean;
};

export function StatRow({ stats, isLarge = false }: Props) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          style={[styles.cell, index > 0 && styles.divided]}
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
  cell: { flex: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
