import { useEffect, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../../shared/constants/theme';
import { useLayoutHeight } from '../../../shared/hooks/useLayoutHeight';
import type { ScreenProps } from '../../../shared/types/navigation';
import { hideToast } from '../../../store/toastStore';
import {
  getLandscapeMapPadding,
  getPortraitMapPadding,
} from '../components/driveLayout';
import { DriveMap } from '../components/DriveMap';
import { LandscapePanels } from '../components/LandscapePanels';
import { PortraitPanels } from '../components/PortraitPanels';
import { useDriveExit } from '../hooks/useDriveExit';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

/** Each panel selects its own values from the drive store, so a fix never renders this. */
export function DriveScreen({ navigation }: ScreenProps<'Drive'>) {
  useDriveExit(navigation);
  // A toast left from the last screen would cover the manoeuvre panel.
  useEffect(() => hideToast(), []);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortWindow();
  const [sheetHeight, handleSheetLayout] = useLayoutHeight();
  const isLandscape = window.width > window.height;

  const mapPadding = useMemo(
    () =>
      isLandscape
        ? getLandscapeMapPadding(window, insets)
        : getPortraitMapPadding(window, sheetHeight, isCompact),
    [insets, isCompact, isLandscape, sheetHeight, window],
  );

  return (
    <View style={styles.screen}>
      <DriveMap padding={mapPadding} />
      {isLandscape ? (
        <LandscapePanels />
      ) : (
        <PortraitPanels onSheetLayout={handleSheetLayout} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
