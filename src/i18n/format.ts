import moment from 'moment-timezone';
import {i18n} from '.';

/** Times and dates are the company's, whatever the phone is set to. */
export function formatTime(time: number | string, timezone: string): string {
  return moment(time).tz(timezone).format(i18n.t('formats.time'));
}

export function formatDateAndTime(
  time: number | string,
  timezone: string,
): string {
  return moment(time).tz(timezone).format(i18n.t('formats.dateAndTime'));
}

/** The time alone when it is today, and with its date otherwise. */
export function formatMoment(
  time: number | string,
  timezone: string,
  now: number,
): string {
  return moment(time).tz(timezone).isSame(now, 'day')
    ? formatTime(time, timezone)
    : formatDateAndTime(time, timezone);
}

export function formatDate(
  date: string,
  style: 'date' | 'dayAndMonth' | 'dayOfMonth' | 'weekday' | 'month' = 'date',
): string {
  return moment.utc(date).format(i18n.t(`formats.${style}`));
}

export function formatMinutes(total: number): string {
  // Work rules are set in minutes, so up to an hour reads the same way.
  if (total <= 60) {
    return i18n.t('formats.minutes', {minutes: total});
  }
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  return minutes === 0
    ? i18n.t('formats.hours', {hours})
    : i18n.t('formats.hoursAndMinutes', {hours, minutes});
}

export function formatKm(km: number): string {
  return i18n.t('formats.km', {km});
}
