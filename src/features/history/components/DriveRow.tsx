import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/PlatformContext';
import type { Drive } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { CALM_RATINGS } from '../../../shared/constants/calmRatings';
import { useIsCompactWidth } from '../../../shared/hooks/useIsCompactWidth';
import {
  formatDay,
  formatDuration,
  formatMiles,
  preventLineBreaks,
} from '../../../shared/utils/format';

type Props = { drive: Drive; onPress: () => void };

const MIN_CALM_RATING = 4;

export function DriveRow({ drive, onPress }: Props) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const isCompactWidth = useIsCompactWidth();
  const face = CALM_RATINGS.find(({ rating }) => rating === drive.calm_rating);
  const isPractice = drive.exposure_level !== null;
  const icon = isPractice ? 'stairs' : 'map-marker-path';
  const details = [
    formatDay(Date.parse(drive.started_at), clock.getTimeMs()),
    formatMiles(drive.distance_m),
    formatDuration(drive.duration_s),
  ];
  return (
    <Card hasPadding={false}>
      <ListRow
        icon={isCompactWidth ? undefined : icon}
        tone={isPractice ? 'accent' : 'success'}
        title={drive.dest_label}
        subtitle={details.map(preventLineBreaks).join(' · ')}
        trailing={
          face && (
            <Icon
              name={face.icon}
              color={
                face.rating >= MIN_CALM_RATING ? 'success' : 'textSecondary'
              }
            />
          )
        }
        trailingLabel={face && t(`common.calmRating.${face.rating}`)}
        onPress={onPress}
      />
    </Card>
  );
}
