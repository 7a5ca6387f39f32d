import { useTranslation } from 'react-i18next';
import type { Route } from '../../../shared/api/types';
import { IconNote } from '../../../shared/components/IconNote';
import { StatRow } from '../../../shared/components/StatRow';
import { formatMiles } from '../../../shared/utils/format';
import { METERS_PER_MILE } from '../../../shared/utils/units';

type Props = { route: Route };

/** A short stretch of motorway must not round down to "0 mi". */
const MIN_MOTORWAY_M = METERS_PER_MILE / 10;

export function RouteStats({ route }: Props) {
  const { t } = useTranslation();
  const { motorway_m, junction_count, roundabout_count } = route;
  const motorwayM = motorway_m > 0 ? Math.max(motorway_m, MIN_MOTORWAY_M) : 0;
  return (
    <>
      <StatRow
        stats={[
          {
            value: formatMiles(motorwayM),
            label: t('routePreview.stats.motorway'),
          },
          {
            value: String(junction_count),
            label: t('routePreview.stats.junctions', { count: junction_count }),
          },
          {
            value: String(roundabout_count),
            label: t('routePreview.stats.roundabouts', {
              count: roundabout_count,
            }),
          },
        ]}
      />
      {route.is_peak_period && (
        <IconNote icon="clock-outline" text={t('routePreview.peakPeriod')} />
      )}
    </>
  );
}
