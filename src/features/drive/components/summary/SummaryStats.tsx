import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Drive } from '../../../../shared/api/types';
import { Card } from '../../../../shared/components/Card';
import { StatRow } from '../../../../shared/components/StatRow';
import { colors } from '../../../../shared/constants/theme';
import {
  convertToMinutes,
  formatMileCount,
} from '../../../../shared/utils/format';

type Props = { drive: Drive };

type StatName = 'miles' | 'minutes' | 'motorways' | 'reroutes' | 'prompts';

export function SummaryStats({ drive }: Props) {
  const { t } = useTranslation();
  const createStat = (name: StatName, count: number) => ({
    value: String(count),
    label: t(`summary.stats.${name}`, { count }),
  });
  return (
    <Card style={styles.card}>
      <StatRow
        isLarge
        stats={[
          createStat('miles', Number(formatMileCount(drive.distance_m))),
          createStat('minutes', convertToMinutes(drive.duration_s)),
        ]}
      />
      <View style={styles.divider} />
      <StatRow
        stats={[
          createStat('motorways', drive.motorway_segment_count),
          createStat('reroutes', drive.reroutes),
          createStat('prompts', drive.prompts_played),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  divider: { height: 1, backgroundColor: colors.border },
});
