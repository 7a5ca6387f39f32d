import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationPermissionBanner } from '../../../shared/components/LocationPermissionBanner';
import { MapScreen } from '../../../shared/components/MapScreen';
import { MapSheet } from '../../../shared/components/MapSheet';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { spacing } from '../../../shared/constants/theme';
import { useIsCompactHeight } from '../../../shared/hooks/useIsCompactHeight';
import { useLayoutHeight } from '../../../shared/hooks/useLayoutHeight';
import { ExposureCard } from '../../exposure/components/ExposureCard';
import { HomeMap } from '../components/HomeMap';
import { HomeSearchBar } from '../components/HomeSearchBar';
import { RecentDrivesSection } from '../components/RecentDrivesSection';
import { ResumeDriveDialog } from '../components/ResumeDriveDialog';
import { SavedPlacesSection } from '../components/SavedPlacesSection';
import { useActiveDriveRedirect } from '../hooks/useActiveDriveRedirect';

export function HomeScreen() {
  useActiveDriveRedirect();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const [isExpanded, setIsExpanded] = useState(true);
  const [headerHeight, handleHeaderLayout] = useLayoutHeight();
  const [sheetHeight, handleSheetLayout] = useLayoutHeight();
  const mapPadding = useMemo(
    () => ({ ...insets, top: headerHeight, bottom: sheetHeight }),
    [headerHeight, insets, sheetHeight],
  );

  // On a short screen these go in the sheet, where they can scroll.
  const banners = (
    <>
      <LocationPermissionBanner />
      <OfflineBanner message={t('home.offline')} />
    </>
  );

  return (
    <MapScreen
      map={<HomeMap padding={mapPadding} />}
      header={
        <>
          <HomeSearchBar />
          {!isCompact && banners}
        </>
      }
      onHeaderLayout={handleHeaderLayout}
    >
      <MapSheet
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
        handleLabel={t('home.sheet')}
        maxHeight="56%"
        onLayout={handleSheetLayout}
      >
        {isCompact && <View style={styles.sheetBanners}>{banners}</View>}
        <SavedPlacesSection />
        {isExpanded && (
          <View style={styles.details}>
            <ExposureCard />
            <RecentDrivesSection />
          </View>
        )}
      </MapSheet>
      <ResumeDriveDialog />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  sheetBanners: { gap: spacing.sm, paddingTop: 6 },
  details: { gap: spacing.xs, paddingTop: 14 },
});
