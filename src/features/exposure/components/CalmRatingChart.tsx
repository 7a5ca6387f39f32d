import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import { Icon } from '../../../shared/components/Icon';
import { CALM_RATINGS } from '../../../shared/constants/calmRatings';
import { colors, spacing } from '../../../shared/constants/theme';
import type { CalmRatingPair } from '../driveStatistics';

type Props = { ratings: readonly CalmRatingPair[] };

const MIN_ROW_HEIGHT = 30;

// The series differ in shape as well as colour, and stay visible when they coincide.
const SERIES = [
  {
    key: 'before',
    color: colors.accent,
    fill: colors.surface,
    radius: 6.5,
    dashes: '2 6',
  },
  {
    key: 'after',
    color: colors.success,
    fill: colors.success,
    radius: 3.5,
    dashes: undefined,
  },
] as const;

export function CalmRatingChart({ ratings }: Props) {
  const { t } = useTranslation();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const getY = (rating: number) =>
    height * (1 - (rating - 0.5) / CALM_RATINGS.length);
  const formatRating = (rating: number | null) =>
    rating ?? t('exposure.progress.notRated');
  const description = ratings
    .map(({ before, after }) =>
      t('exposure.progress.ratingPair', {
        before: formatRating(before),
        after: formatRating(after),
      }),
    )
    .join(' ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.axis}>
        {CALM_RATINGS.map(({ rating, icon }) => (
          <Icon key={rating} name={icon} size={20} color="textSecondary" />
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={event => setSize(event.nativeEvent.layout)}
      >
        <Svg width={width} height={height} style={styles.svg}>
          {CALM_RATINGS.map(({ rating }) => (
            <Line
              key={rating}
              x2={width}
              y1={getY(rating)}
              y2={getY(rating)}
              stroke={colors.border}
            />
          ))}
          {SERIES.map(({ key, color, fill, radius, dashes }) => {
            const points = ratings.flatMap((pair, index) => {
              const rating = pair[key];
              const x = ((index + 0.5) / ratings.length) * width;
              return rating === null ? [] : [{ x, y: getY(rating) }];
            });
            return (
              <G key={key} stroke={color} strokeWidth={2.5}>
                <Polyline
                  points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
                  fill="none"
                  strokeDasharray={dashes}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
                {points.map(({ x, y }, index) => (
                  <Circle key={index} cx={x} cy={y} r={radius} fill={fill} />
                ))}
              </G>
            );
          })}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexGrow: 1,
    minHeight: MIN_ROW_HEIGHT * CALM_RATINGS.length,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  axis: { flexDirection: 'column-reverse', justifyContent: 'space-around' },
  plot: { flex: 1 },
  // Out of the flow, so that its measured size cannot feed back into the layout.
  svg: { position: 'absolute' },
});
