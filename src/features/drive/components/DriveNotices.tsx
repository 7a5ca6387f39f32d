import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../i18n';
import { spacing } from '../../../shared/constants/theme';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import type { AheadChip, GuidanceStatus } from '../controller/DriveView';
import { useDriveStore } from '../hooks/useDriveStore';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { DrivePill } from './DrivePill';
import { STRESS_EVENT_ICONS } from './stressEventIcons';

type Notice = ComponentProps<typeof DrivePill>;

function describeAheadChip(chip: AheadChip): Notice {
  switch (chip.kind) {
    case 'stress_event':
      return {
        icon: STRESS_EVENT_ICONS[chip.stressEventType],
        iconColor: 'caution',
        text: i18n.t(`drive.stressEvents.${chip.stressEventType}`),
      };
    case 'motorway':
      return {
        icon: 'highway',
        iconColor: 'accent',
        text: i18n.t('drive.ahead.motorway'),
      };
    case 'quiet_stretch':
      return {
        icon: 'leaf',
        iconColor: 'success',
        text: i18n.t('drive.ahead.quietStretch', { count: chip.mileCount }),
      };
  }
}

function describeStatus(
  status: GuidanceStatus,
  hasNextStep: boolean,
): Notice | null {
  if (status === 'weak_gps') {
    return {
      icon: 'crosshairs-question',
      iconColor: 'textSecondary',
      text: i18n.t('drive.notices.weakGps'),
    };
  }
  // With no next step, the manoeuvre panel gives this message itself.
  if (status === 'joining_route' && hasNextStep) {
    return {
      icon: 'map-marker-path',
      iconColor: 'accent',
      text: i18n.t('drive.offRoute.other.title'),
    };
  }
  if (status === 'arriving') {
    return {
      icon: 'flag-variant',
      iconColor: 'success',
      text: i18n.t('drive.notices.arriving'),
    };
  }
  return null;
}

/** The state of guidance first, then what lies ahead. */
export function DriveNotices() {
  const isCompact = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const status = useDriveStore(view => view.guidanceStatus);
  const hasNextStep = useDriveStore(view => view.nextStep !== null);
  const aheadChips = useDriveStore(view => view.aheadChips);
  const hasExtraRow = useDriveStore(
    view => view.thenStep !== null || view.lanes.length > 0,
  );
  // On a short screen, a taller manoeuvre panel and a chip together would hide the road ahead.
  const visibleChips =
    isCompact && (hasExtraRow || isLargeText) ? [] : aheadChips;

  const offlineNotice: Notice = {
    icon: 'cloud-off-outline',
    iconColor: 'textSecondary',
    text: i18n.t(
      hasNextStep ? 'drive.notices.offlineGuiding' : 'drive.notices.offline',
    ),
  };
  const notices = [
    describeStatus(status, hasNextStep),
    isOnline ? null : offlineNotice,
    ...visibleChips.map(describeAheadChip),
  ]
    .filter(notice => notice !== null)
    .slice(0, isCompact ? 1 : 2);

  return (
    <View role="status" style={styles.notices}>
      {notices.map((notice, index) => (
        <DrivePill key={index} {...notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
