import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '../../i18n';
import { METERS_PER_MILE } from './units';

/** The number alone: one decimal place under 10 miles, whole miles above. */
export function formatMileCount(distanceM: number): string {
  const miles = distanceM / METERS_PER_MILE;
  return String(Number(miles.toFixed(miles < 10 ? 1 : 0)));
}

export function formatMiles(distanceM: number): string {
  return i18n.t('common.miles', { miles: formatMileCount(distanceM) });
}

export function convertToMinutes(durationS: number): number {
  return Math.max(1, Math.round(durationS / 60));
}

export function formatDuration(durationS: number): string {
  const totalMinutes = convertToMinutes(durationS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('common.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('common.hours', { hours })
    : i18n.t('common.hoursAndMinutes', { hours, minutes });
}

export function formatTime(timeMs: number): string {
  return format(timeMs, 'H:mm');
}

export function formatDay(timeMs: number, nowMs: number): string {
  switch (differenceInCalendarDays(nowMs, timeMs)) {
    case 0:
      return i18n.t('common.today');
    case 1:
      return i18n.t('common.yesterday');
    default:
      return format(
        timeMs,
        isSameYear(timeMs, nowMs) ? 'EEE d MMM' : 'd MMM yyyy',
      );
  }
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
