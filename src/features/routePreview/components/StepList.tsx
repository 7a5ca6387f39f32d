import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  Point,
  Route,
  Step,
  StressEvent,
} from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { ManeuverIcon } from '../../drive/components/ManeuverIcon';
import { RoadLabel } from '../../drive/components/RoadLabel';
import { STRESS_EVENT_ICONS } from '../../drive/components/stressEventIcons';
import { formatStepDistance } from '../../drive/text/distanceText';
import {
  formatInstruction,
  formatRoadLabel,
} from '../../drive/text/instructionText';

type Props = { route: Route; onSelect: (point: Point) => void };

const ICON_SIZE = 34;

function StepRow({ step, onPress }: { step: Step; onPress: () => void }) {
  const isLargeText = useIsLargeText();
  const instruction = formatInstruction(step);
  const distance =
    step.maneuver === 'arrive' ? null : formatStepDistance(step.distance_m);
  const distanceText = (
    <AppText variant="caption" color="textSecondary">
      {distance}
    </AppText>
  );
  return (
    <Touchable
      label={[instruction, step.road_ref, formatRoadLabel(step), distance]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.row, styles.step]}
    >
      <ManeuverIcon step={step} size={ICON_SIZE} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{instruction}</AppText>
        <RoadLabel canWrap step={step} />
        {isLargeText && distanceText}
      </View>
      {!isLargeText && distanceText}
    </Touchable>
  );
}

function StressEventRow({
  event,
  onPress,
}: {
  event: StressEvent;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const label = t('routePreview.steps.stressEvent', {
    description: t(`drive.stressEvents.${event.type}`),
  });
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.row, styles.stressEvent]}
    >
      <IconBadge
        icon={STRESS_EVENT_ICONS[event.type]}
        tone="caution"
        size={ICON_SIZE}
      />
      <AppText variant="captionStrong" color="caution" style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Every step in order, each followed by the stress events at it or on the road after it. */
export function StepList({ route: { steps, stress_events }, onSelect }: Props) {
  return steps.map((step, stepIndex) => {
    const endIdx = steps[stepIndex + 1]?.start_idx ?? Infinity;
    const events = stress_events.filter(
      ({ polyline_idx }) =>
        polyline_idx >= step.start_idx && polyline_idx < endIdx,
    );
    return (
      <View key={stepIndex} style={stepIndex > 0 && styles.divided}>
        <StepRow step={step} onPress={() => onSelect(step.location)} />
        {events.map((event, eventIndex) => (
          <StressEventRow
            key={eventIndex}
            event={event}
            onPress={() => onSelect(event.location)}
          />
        ))}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: colors.borderSubtle },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  step: { paddingVertical: 12 },
  stressEvent: { marginBottom: spacing.sm },
  text: { flex: 1 },
});
