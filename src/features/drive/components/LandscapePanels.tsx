import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../../shared/constants/theme';
import { useLayoutHeight } from '../../../shared/hooks/useLayoutHeight';
import { DriveControls } from './DriveControls';
import {
  getCaptionHeight,
  getSideColumnWidth,
  PANEL_MARGIN,
} from './driveLayout';
import { DriveNotices } from './DriveNotices';
import { ManeuverPanel } from './ManeuverPanel';
import { panelStyles } from './panelStyles';
import { PromptCaption } from './PromptCaption';
import { RouteTimeline } from './RouteTimeline';
import { SpeedGauges } from './SpeedGauges';

/** In any less, the caption would cover the lanes or the following manoeuvre. */
const MIN_HEIGHT_FOR_CAPTION = getCaptionHeight(true) - spacing.xs;

export function LandscapePanels() {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [freeHeight, handleFreeAreaLayout] = useLayoutHeight();
  const safeArea = {
    paddingTop: insets.top + spacing.sm,
    paddingRight: insets.right + PANEL_MARGIN,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    paddingLeft: insets.left + PANEL_MARGIN,
  };
  return (
    <View style={[styles.overlay, safeArea]}>
      <View style={[styles.sideColumn, { width: getSideColumnWidth(width) }]}>
        <ManeuverPanel />
        <View style={styles.fill} onLayout={handleFreeAreaLayout}>
          <DriveNotices />
          {/* Over the map, it would hide the junction that it announces. */}
          <View style={styles.caption}>
            {freeHeight >= MIN_HEIGHT_FOR_CAPTION && <PromptCaption />}
          </View>
        </View>
        <View style={[panelStyles.overlay, styles.controls]}>
          <DriveControls />
        </View>
      </View>
      <View style={styles.gaugeColumn}>
        <View style={styles.fill}>
          <RouteTimeline />
        </View>
        <SpeedGauges isVertical />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  sideColumn: { gap: spacing.sm },
  controls: { padding: spacing.sm, borderRadius: radii.xl },
  caption: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  gaugeColumn: { marginLeft: 'auto', alignItems: 'center', gap: spacing.sm },
});
