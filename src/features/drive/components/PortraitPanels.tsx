import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { DriveControls } from './DriveControls';
import { getCaptionHeight, MAP_LOGO_HEIGHT, PANEL_MARGIN } from './driveLayout';
import { DriveNotices } from './DriveNotices';
import { ManeuverPanel } from './ManeuverPanel';
import { PromptCaption } from './PromptCaption';
import { RouteTimeline } from './RouteTimeline';
import { SpeedGauges } from './SpeedGauges';

type Props = { onSheetLayout: ViewProps['onLayout'] };

export function PortraitPanels({ onSheetLayout }: Props) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortWindow();
  return (
    <>
      <View style={[styles.overlay, { paddingTop: insets.top + spacing.xs }]}>
        <ManeuverPanel />
        <View style={styles.middle}>
          <View style={styles.leftColumn}>
            <DriveNotices />
            <SpeedGauges />
          </View>
          <View style={styles.rightColumn}>
            <RouteTimeline />
          </View>
        </View>
        {/* The space is kept, so that the gauges do not move when a prompt plays. */}
        <View
          style={[styles.caption, { minHeight: getCaptionHeight(isCompact) }]}
        >
          <PromptCaption />
        </View>
      </View>
      <View
        onLayout={onSheetLayout}
        style={[
          styles.sheet,
          { paddingBottom: Math.max(insets.bottom, PANEL_MARGIN) },
        ]}
      >
        <DriveControls />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: PANEL_MARGIN,
    paddingBottom: MAP_LOGO_HEIGHT,
  },
  middle: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  leftColumn: { flex: 1, justifyContent: 'space-between' },
  rightColumn: { justifyContent: 'center' },
  caption: { justifyContent: 'flex-end' },
  sheet: {
    padding: PANEL_MARGIN,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
});
