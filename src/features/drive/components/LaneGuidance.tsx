import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Step } from '../../../shared/api/types';
import { colors, radii, spacing, tints } from '../../../shared/constants/theme';
import { ArrowGraphic } from './ArrowGraphic';
import { getLaneShapes } from './arrowShapes';
import { selectRouteIndication } from './laneArrows';

type Props = Pick<Step, 'lanes' | 'direction'>;

export function LaneGuidance({ lanes, direction }: Props) {
  const { t } = useTranslation();
  const routeIndication = selectRouteIndication(lanes, direction);
  const validLaneNumbers = lanes.flatMap((lane, index) =>
    lane.is_valid ? [index + 1] : [],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('drive.lanes', {
        lanes: validLaneNumbers.join(t('drive.laneSeparator')),
        total: lanes.length,
      })}
      style={styles.row}
    >
      {lanes.map(({ indications, is_valid }, index) => (
        <View
          key={index}
          style={[styles.lane, is_valid ? styles.valid : styles.invalid]}
        >
          <ArrowGraphic
            shapes={getLaneShapes(indications, routeIndication)}
            size={36}
            color={is_valid ? 'text' : 'textSecondary'}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: 6,
  },
  lane: {
    width: 52,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  valid: { borderColor: colors.accent, backgroundColor: tints.accent },
  invalid: { borderColor: colors.transparent, opacity: 0.55 },
});
