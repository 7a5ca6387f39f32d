import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Step } from '../../../shared/api/types';
import { Icon } from '../../../shared/components/Icon';
import {
  colors,
  radii,
  spacing,
  type ColorName,
} from '../../../shared/constants/theme';
import { useDriveStore } from '../hooks/useDriveStore';
import { ManeuverIcon } from './ManeuverIcon';
import { panelStyles } from './panelStyles';

const PIN_SIZE = 26;
const TRACK_WIDTH = 4;
const ICON_SIZE = 18;

/** A roundabout's own arrow is too detailed to read at this size. */
function PinIcon({ step, color }: { step: Step; color: ColorName }) {
  return step.maneuver === 'roundabout' ||
    step.maneuver === 'mini_roundabout' ? (
    <Icon name="rotate-right" size={ICON_SIZE} color={color} />
  ) : (
    <ManeuverIcon step={step} size={ICON_SIZE} color={color} />
  );
}

export function RouteTimeline() {
  const { t } = useTranslation();
  const percent = useDriveStore(view => Math.round(view.routeProgress * 100));
  const items = useDriveStore(view => view.timelineItems);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('drive.timeline')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[panelStyles.overlay, styles.timeline]}
    >
      <Icon name="flag-variant" size={18} color="success" />
      <View style={styles.track}>
        <View style={[styles.progress, { height: `${percent}%` }]} />
        {items.map(({ id, routeFraction, step, hasStressEvent }) => (
          <View
            key={id}
            style={[
              panelStyles.circle,
              styles.pin,
              { bottom: `${routeFraction * 100}%` },
            ]}
          >
            <PinIcon step={step} color={hasStressEvent ? 'caution' : 'text'} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    flex: 1,
    maxHeight: 232,
    width: 34,
    alignItems: 'center',
    gap: 12,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.full,
  },
  track: {
    flex: 1,
    width: TRACK_WIDTH,
    justifyContent: 'flex-end',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  progress: { borderRadius: radii.full, backgroundColor: colors.accent },
  pin: {
    position: 'absolute',
    left: (TRACK_WIDTH - PIN_SIZE) / 2,
    width: PIN_SIZE,
    height: PIN_SIZE,
    marginBottom: -PIN_SIZE / 2,
    backgroundColor: colors.surfaceRaised,
  },
});
