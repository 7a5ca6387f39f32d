import { useTranslation } from 'react-i18next';
import { LoadErrorMessage } from '../../../shared/components/LoadErrorMessage';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Skeleton } from '../../../shared/components/Skeleton';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DriveList } from '../components/DriveList';
import { useDrives } from '../hooks/useDrives';

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const { t } = useTranslation();
  const { drives, isLoading, error, refetch } = useDrives();

  function renderContent() {
    if (isLoading) {
      return <Skeleton rowCount={6} />;
    }
    if (error) {
      return (
        <LoadErrorMessage
          title={t('history.loadFailed')}
          error={error}
          onRetry={refetch}
        />
      );
    }
    if (drives.length === 0) {
      return (
        <StatusMessage
          icon="map-marker-path"
          tone="success"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
          action={{
            label: t('history.empty.action'),
            onPress: () =>
              navigation.navigate('Search', { purpose: 'destination' }),
          }}
        />
      );
    }
    return (
      <DriveList
        onOpenDrive={driveId =>
          navigation.navigate('DriveSummary', { driveId, source: 'history' })
        }
      />
    );
  }

  return (
    <Screen
      isScrollable={drives.length === 0}
      header={
        <ScreenHeader title={t('history.title')} onBack={navigation.goBack} />
      }
    >
      {renderContent()}
    </Screen>
  );
}
