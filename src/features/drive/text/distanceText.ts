import { i18n } from '../../../i18n';
import { formatMileCount } from '../../../shared/utils/format';
import { METERS_PER_MILE, METERS_PER_YARD } from '../../../shared/utils/units';

export interface DisplayDistance {
  value: string;
  unit: string;
}

const MAX_DISPLAYED_YARDS = 500;
const MAX_SPOKEN_YARDS = 750;
const QUARTER_MILE_YARDS = 440;
const QUARTER_MILE_TOLERANCE_YARDS = 30;

function roundYards(yards: number): number {
  const increment = yards < 100 ? 10 : yards < 500 ? 50 : 100;
  return Math.round(yards / increment) * increment;
}

export function getDisplayDistance(distanceM: number): DisplayDistance {
  const yards = roundYards(Math.max(0, distanceM) / METERS_PER_YARD);
  return yards <= MAX_DISPLAYED_YARDS
    ? { value: String(yards), unit: i18n.t('directions.display.yards') }
    : {
        value: formatMileCount(distanceM),
        unit: i18n.t('directions.display.miles'),
      };
}

export function formatStepDistance(distanceM: number): string {
  const { value, unit } = getDisplayDistance(distanceM);
  return `${value} ${unit}`;
}

export function formatSpokenDistance(distanceM: number): string {
  const yards = distanceM / METERS_PER_YARD;
  const miles = distanceM / METERS_PER_MILE;
  if (Math.abs(yards - QUARTER_MILE_YARDS) <= QUARTER_MILE_TOLERANCE_YARDS) {
    return i18n.t('directions.spoken.distance.quarterMile');
  }
  if (yards < MAX_SPOKEN_YARDS) {
    return i18n.t('directions.spoken.distance.yards', {
      yards: Math.max(10, roundYards(yards)),
    });
  }

  if (miles < 0.625) {
    return i18n.t('directions.spoken.distance.halfMile');
  }
  if (miles < 0.875) {
    return i18n.t('directions.spoken.distance.threeQuarterMile');
  }
  if (miles >= 1.25 && miles < 1.75) {
    return i18n.t('directions.spoken.distance.mileAndHalf');
  }
  return i18n.t('directions.spoken.distance.miles', {
    count: Math.round(miles),
  });
}
