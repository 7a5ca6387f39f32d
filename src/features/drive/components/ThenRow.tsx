import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Step } from '../../../shared/api/types';
import { spacing } from '../../../shared/constants/theme';
import {
  formatBriefInstruction,
  formatInstruction,
  formatRoadLabel,
} from '../text/instructionText';
import { DriveText } from './DriveText';
import { ManeuverIcon } from './ManeuverIcon';

type Props = { step: Step };

export function ThenRow({ step }: Props) {
  const { t } = useTranslation();
  const road = formatRoadLabel(step) ?? step.road_ref;
  return (
    <View
      accessible
      role="group"
      aria-label={[t('drive.then'), formatInstruction(step), road]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      <DriveText color="textSecondary">{t('drive.then')}</DriveText>
      <ManeuverIcon step={step} size={26} />
      <DriveText numberOfLines={1} style={styles.instruction}>
        {formatBriefInstruction(step)}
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
  instruction: { flex: 1, fontWeight: '500' },
});
