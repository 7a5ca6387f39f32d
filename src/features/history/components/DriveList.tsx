import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Banner } from '../../../shared/components/Banner';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { Skeleton } from '../../../shared/components/Skeleton';
import { spacing } from '../../../shared/constants/theme';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { groupDrivesByMonth } from '../groupDrivesByMonth';
import { useDrives } from '../hooks/useDrives';
import { DriveRow } from './DriveRow';

type Props = { onOpenDrive: (driveId: string) => void };

export function DriveList({ onOpenDrive }: Props) {
  const { t } = useTranslation();
  const { drives, hasNextPage, nextPageError, fetchNextPage } = useDrives();
  const isOnline = useIsOnline();
  const bottomInset = useBottomInset();
  const sections = useMemo(() => groupDrivesByMonth(drives), [drives]);
  const loadNextPage = () => fetchNextPage({ cancelRefetch: false });

  const footer = nextPageError ? (
    <Banner
      icon="cloud-off-outline"
      message={t('history.olderFailed')}
      action={{ label: t('common.retry'), onPress: loadNextPage }}
    />
  ) : (
    <Skeleton rowCount={1} />
  );

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      ListHeaderComponent={isOnline ? null : <OfflineBanner />}
      ListHeaderComponentStyle={styles.item}
      ListFooterComponent={hasNextPage ? footer : null}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} />
      )}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <DriveRow drive={item} onPress={() => onOpenDrive(item.id)} />
        </View>
      )}
      onEndReached={hasNextPage && !nextPageError ? loadNextPage : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  item: { paddingBottom: spacing.sm },
});
