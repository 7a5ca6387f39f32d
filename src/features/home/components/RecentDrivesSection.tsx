import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { Skeleton } from '../../../shared/components/Skeleton';
import { DriveRow } from '../../history/components/DriveRow';
import { useDrives } from '../../history/hooks/useDrives';
import { SectionError } from './SectionError';

export function RecentDrivesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drives, isLoading, error, refetch } = useDrives();
  const [latestDrive] = drives;

  function renderContent() {
    if (latestDrive) {
      return (
        <DriveRow
          drive={latestDrive}
          onPress={() =>
            navigation.navigate('DriveSummary', {
              driveId: latestDrive.id,
              source: 'history',
            })
          }
        />
      );
    }
    if (isLoading) {
      return <Skeleton rowCount={1} />;
    }
    if (error) {
      return (
        <SectionError
          message={t('home.recentDrives.error')}
          onRetry={refetch}
        />
      );
    }
    return (
      <Card hasPadding={false}>
        <ListRow
          icon="map-marker-path"
          tone="textSecondary"
          title={t('home.recentDrives.empty')}
          subtitle={t('home.recentDrives.emptyHint')}
        />
      </Card>
    );
  }

  return (
    <View>
      <SectionHeader
        title={t('home.recentDrives.title')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('History'),
        }}
      />
      {renderContent()}
    </View>
  );
}
