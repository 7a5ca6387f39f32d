import { StyleSheet } from 'react-native';
import type { Route } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Touchable } from '../../../shared/components/Touchable';
import { formatDuration, formatMiles } from '../../../shared/utils/format';
import { formatStressEventCount } from '../describeRoutes';

type Props = {
  label: string;
  route: Route;
  /** Omitted when this is the only route. */
  selection?: { isSelected: boolean; onSelect: () => void };
};

const NO_BREAK_SPACE = '\u00a0';

export function RouteCard({ label, route, selection }: Props) {
  const isSelected = selection?.isSelected ?? true;
  const duration = formatDuration(route.duration_s);
  const details = [
    formatMiles(route.distance_m),
    formatStressEventCount(route),
  ];

  const card = (
    <Card isSelected={isSelected} hasPadding={false} style={styles.card}>
      <AppText variant="label" color={isSelected ? 'accent' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText variant="title">{duration}</AppText>
      <AppText variant="caption" color="textSecondary">
        {details
          .map(detail => detail.replaceAll(' ', NO_BREAK_SPACE))
          .join(' · ')}
      </AppText>
    </Card>
  );
  if (!selection) {
    return card;
  }
  return (
    <Touchable
      role="radio"
      label={[label, duration, ...details].join(', ')}
      aria-checked={isSelected}
      onPress={selection.onSelect}
      style={styles.option}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexShrink: 1, width: '100%' },
  card: { flexGrow: 1, paddingLeft: 14, paddingRight: 6, paddingVertical: 10 },
});
