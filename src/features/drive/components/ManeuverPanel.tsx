import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../../shared/components/IconBadge';
import { radii, spacing } from '../../../shared/constants/theme';
import { useDriveStore } from '../hooks/useDriveStore';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { formatInstruction } from '../text/instructionText';
import { DriveText } from './DriveText';
import { LaneGuidance } from './LaneGuidance';
import { ManeuverIcon } from './ManeuverIcon';
import { panelStyles } from './panelStyles';
import { RoadLabel } from './RoadLabel';
import { StepDistance } from './StepDistance';
import { StepProgressBar } from './StepProgressBar';
import { ThenRow } from './ThenRow';

const OFF_ROUTE_ICONS = {
  rerouting: 'routes',
  reroute_failed: 'cloud-off-outline',
  other: 'map-marker-path',
} as const;

function OffRouteMessage() {
  const { t } = useTranslation();
  const isCompact = useIsShortWindow();
  const status = useDriveStore(({ guidanceStatus }) =>
    guidanceStatus === 'rerouting' || guidanceStatus === 'reroute_failed'
      ? guidanceStatus
      : 'other',
  );
  return (
    <View
      role="status"
      style={[styles.row, isCompact ? styles.compactOffRoute : styles.offRoute]}
    >
      <IconBadge icon={OFF_ROUTE_ICONS[status]} size={isCompact ? 44 : 56} />
      <View style={styles.text}>
        <DriveText variant={isCompact ? 'heading' : 'title'}>
          {t(`drive.offRoute.${status}.title`)}
        </DriveText>
        <DriveText color="textSecondary">
          {t(`drive.offRoute.${status}.message`)}
        </DriveText>
      </View>
    </View>
  );
}

export function ManeuverPanel() {
  const isCompact = useIsShortWindow();
  const step = useDriveStore(view => view.nextStep);
  const thenStep = useDriveStore(view => view.thenStep);
  const lanes = useDriveStore(view => view.lanes);
  const destinationLabel = useDriveStore(view => view.destination?.label);

  if (!step) {
    return (
      <View style={[panelStyles.overlay, styles.panel]}>
        <OffRouteMessage />
      </View>
    );
  }
  const hasLanes = lanes.length > 0;
  const isThenVisible = thenStep !== null && !(isCompact && hasLanes);
  return (
    <View style={[panelStyles.overlay, styles.panel]}>
      <View accessible style={[styles.row, isCompact && styles.compactRow]}>
        <ManeuverIcon step={step} size={isCompact ? 60 : 80} />
        <View style={styles.text}>
          <StepDistance />
          <DriveText
            variant="heading"
            numberOfLines={2}
            style={!isCompact && styles.largeInstruction}
          >
            {formatInstruction(step)}
          </DriveText>
          {step.maneuver === 'arrive' ? (
            <DriveText color="textSecondary" numberOfLines={1}>
              {destinationLabel}
            </DriveText>
          ) : (
            <RoadLabel step={step} />
          )}
        </View>
      </View>
      <StepProgressBar isInset={!hasLanes && !isThenVisible} />
      {hasLanes && <LaneGuidance lanes={lanes} direction={step.direction} />}
      {isThenVisible && <ThenRow step={thenStep} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // On the shortest screens the panel gives way, so that End stays reachable.
  panel: { flexShrink: 1, borderRadius: radii.xl, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    paddingBottom: 14,
  },
  compactRow: {
    gap: 12,
    paddingHorizontal: 12,
    paddingTop: 6,
    paddingBottom: spacing.sm,
  },
  offRoute: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
  compactOffRoute: { gap: 12, paddingTop: 14 },
  text: { flex: 1 },
  largeInstruction: { fontSize: 20, lineHeight: 26 },
});
