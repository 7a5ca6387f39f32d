import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/constants/theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { SpeedDial } from './SpeedDial';
import { SpeedLimitSign } from './SpeedLimitSign';

type Props = { isVertical?: boolean };

export function SpeedGauges({ isVertical = false }: Props) {
  const isCompact = useIsShortWindow();
  return (
    <View
      style={[
        styles.gauges,
        isCompact && styles.compact,
        isVertical && styles.vertical,
      ]}
    >
      <SpeedDial size={isCompact ? 54 : 68} />
      <SpeedLimitSign size={isCompact ? 48 : 56} />
    </View>
  );
}

const styles = StyleSheet.create({
  gauges: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compact: { gap: spacing.xs },
  vertical: { flexDirection: 'column-reverse' },
});
