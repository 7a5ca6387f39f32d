import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import type { Point } from '../../../shared/api/types';
import { Banner } from '../../../shared/components/Banner';
import { Skeleton } from '../../../shared/components/Skeleton';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import type { Destination } from '../../../shared/types/navigation';
import type { PlaceSearch } from '../hooks/usePlaceSearch';
import { PlaceList } from './PlaceList';

type Props = {
  search: PlaceSearch;
  /** The `place_id` of each saved place above, which is not listed twice. */
  listedPlaceIds: readonly string[];
  driverPoint: Point | undefined;
  onSelect: (destination: Destination) => void;
};

export function SearchResults({ search, listedPlaceIds, ...listProps }: Props) {
  const { t } = useTranslation();

  if (search.status === 'loading') {
    return <Skeleton rowCount={4} />;
  }
  if (search.status === 'error') {
    // A banner, because the keyboard would cover a full-screen message's button.
    return (
      <Banner
        icon="cloud-alert-outline"
        message={getErrorMessage(search.error)}
        action={{ label: t('common.retry'), onPress: () => search.refetch() }}
      />
    );
  }
  const predictions =
    search.status === 'success'
      ? search.predictions.filter(
          ({ place_id }) => !listedPlaceIds.includes(place_id),
        )
      : [];
  if (predictions.length > 0) {
    return (
      <PlaceList
        title={t('search.results')}
        places={predictions}
        {...listProps}
      />
    );
  }
  // Saved places replace the empty state.
  if (listedPlaceIds.length > 0) {
    return null;
  }
  const emptyState = search.status === 'success' ? 'noMatch' : search.status;
  return (
    <StatusMessage
      icon={
        emptyState === 'offline' ? 'cloud-off-outline' : 'map-search-outline'
      }
      tone={emptyState === 'idle' ? 'accent' : 'textSecondary'}
      title={t(`search.${emptyState}.title`)}
      message={t(`search.${emptyState}.message`)}
    />
  );
}
