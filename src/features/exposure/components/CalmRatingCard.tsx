import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconNote } from '../../../shared/components/IconNote';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import { spacing } from '../../../shared/constants/theme';
import {
  countCalmerThanExpected,
  type CalmRatingPair,
} from '../driveStatistics';
import { CalmRatingChart } from './CalmRatingChart';

type Props = { ratings: readonly CalmRatingPair[] };

const LEGEND = [
  { key: 'before', icon: 'circle-outline', color: 'accent' },
  { key: 'after', icon: 'circle', color: 'success' },
] as const;

export function CalmRatingCard({ ratings }: Props) {
  const { t } = useTranslation();
  if (ratings.length === 0) {
    return (
      <Card style={styles.card}>
        <StatusMessage
          icon="chart-timeline-variant"
          tone="success"
          title={t('exposure.progress.noRatingsTitle')}
          message={t('exposure.progress.noRatingsMessage')}
        />
      </Card>
    );
  }
  const calmerCount = countCalmerThanExpected(ratings);
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="heading">
          {t('exposure.progress.chartTitle')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('exposure.progress.chartRange', { count: ratings.length })}
        </AppText>
      </View>
      <CalmRatingChart ratings={ratings} />
      <View style={styles.legend}>
        {LEGEND.map(({ key, icon, color }) => (
          <View key={key} style={styles.item}>
            <Icon name={icon} size={14} color={color} />
            <AppText variant="caption" color="textSecondary">
              {t(`exposure.progress.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
      {calmerCount > 0 && (
        <IconNote
          icon="trending-up"
          color="success"
          text={t('exposure.progress.calmerThanExpected', {
            count: calmerCount,
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 12 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
