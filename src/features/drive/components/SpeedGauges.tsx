import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/constants/theme';
import { useIsCompactHeight } from '../../../shared/hooks/useIsCompactHeight';
import { SpeedDial } from './SpeedDial';
import { SpeedLimitSign } from './SpeedLimitSign';

export function SpeedGauges() {
  const isCompact = useIsCompactHeight();
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <SpeedDial size={isCompact ? 58 : 68} />
      <SpeedLimitSign size={isCompact ? 52 : 56} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compactRow: { gap: spacing.xs },
});
