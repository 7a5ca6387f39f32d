import { StyleSheet, View } from 'react-native';
import { colors, radii, type Tone } from '../constants/theme';

type Props = { label: string; value: number; total: number; tone?: Tone };

export function SegmentedProgress({
  label,
  value,
  total,
  tone = 'success',
}: Props) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.min(value, total)}
      style={styles.row}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < value && { backgroundColor: colors[tone] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
});
