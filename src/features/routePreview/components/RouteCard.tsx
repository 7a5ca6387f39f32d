import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Route } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Touchable } from '../../../shared/components/Touchable';
import { maxFontScales } from '../../../shared/constants/theme';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import {
  formatDuration,
  formatMiles,
  preventLineBreaks,
} from '../../../shared/utils/format';
import { formatStressEventCount } from '../describeRoutes';

type Props = {
  label: string;
  route: Route;
  /** Omitted when this is the only route. */
  selection?: { isSelected: boolean; onSelect: () => void };
};

/** In a narrower window, two cards side by side have no room for one line of details. */
const MIN_REGULAR_WIDTH = 375;

export function RouteCard({ label, route, selection }: Props) {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isWide = !selection && !isLargeText;
  const hasInlineDetails =
    isLargeText || (!isWide && width >= MIN_REGULAR_WIDTH);
  const isSelected = selection?.isSelected ?? true;
  const duration = formatDuration(route.duration_s);
  const details = [
    formatMiles(route.distance_m),
    formatStressEventCount(route),
  ];

  const card = (
    <Card
      isSelected={isSelected}
      hasPadding={false}
      style={[styles.card, isWide && styles.wide]}
    >
      <View>
        <AppText
          maxFontSizeMultiplier={maxFontScales.limited}
          variant="label"
          color={isSelected ? 'accent' : 'textSecondary'}
        >
          {label}
        </AppText>
        <AppText maxFontSizeMultiplier={maxFontScales.limited} variant="title">
          {duration}
        </AppText>
      </View>
      <AppText
        maxFontSizeMultiplier={maxFontScales.limited}
        variant="caption"
        color="textSecondary"
        align={isWide ? 'right' : 'left'}
      >
        {details.map(preventLineBreaks).join(hasInlineDetails ? ' · ' : '\n')}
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
  wide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 14,
  },
});
