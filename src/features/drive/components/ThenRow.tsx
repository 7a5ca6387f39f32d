import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Step } from '../../../shared/api/types';
import { spacing } from '../../../shared/constants/theme';
import { formatInstruction, formatRoadLabel } from '../text/instructionText';
import { DriveText } from './DriveText';
import { ManeuverIcon } from './ManeuverIcon';

type Props = { step: Step };

export function ThenRow({ step }: Props) {
  const { t } = useTranslation();
  const instruction = formatInstruction(step);
  // A plain turn is clear from its arrow, so the road's name is the more useful text.
  const road =
    step.maneuver === 'turn' || step.maneuver === 'end_of_road'
      ? (formatRoadLabel(step) ?? step.road_ref)
      : null;
  return (
    <View
      accessible
      role="group"
      aria-label={[t('drive.then'), instruction, road]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      <DriveText color="textSecondary">{t('drive.then')}</DriveText>
      <ManeuverIcon step={step} size={26} />
      <DriveText numberOfLines={1} style={styles.road}>
        {road ?? instruction}
      </DriveText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  road: { flex: 1, fontWeight: '500' },
});
