import { StyleSheet, View } from 'react-native';
import type { Step } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { spacing } from '../../../shared/constants/theme';
import { formatRoadLabel } from '../text/instructionText';
import { DriveText } from './DriveText';
import { RoadBadge } from './RoadBadge';

type Props = {
  step: Step;
  /** For a list that scrolls, where a long name can take several lines. */
  canWrap?: boolean;
};

/** The number and name of the road that a step leads onto. */
export function RoadLabel({ step, canWrap = false }: Props) {
  const label = formatRoadLabel(step);
  if (!step.road_ref && !label) {
    return null;
  }
  return (
    <View style={styles.row}>
      {!!step.road_ref && (
        <RoadBadge roadRef={step.road_ref} roadClass={step.road_class} />
      )}
      {canWrap ? (
        <AppText color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      ) : (
        <DriveText color="textSecondary" numberOfLines={1} style={styles.label}>
          {label}
        </DriveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 2,
  },
  label: { flex: 1 },
});
