import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_FORMAT = 'YYYY-MM-DD';

export type Period = 'week' | 'month';

export function toInstant(time: number): string {
  return new Date(time).toISOString();
}

/** The zone's proper name, however its case and spaces were typed. */
export function findTimezone(typed: string): string | undefined {
  const wanted = typed.trim().replace(/\s+/g, '_').toLowerCase();
  return moment.tz.names().find(name => name.toLowerCase() === wanted);
}

export function dateIn(timezone: string, time: number): string {
  return moment.tz(time, timezone).format(DATE_FORMAT);
}

export function startOfDate(timezone: string, date: string): number {
  return moment.tz(date, DATE_FORMAT, timezone).valueOf();
}

export function shiftDate(
  date: string,
  amount: number,
  unit: Period | 'day' = 'day',
): string {
  return moment.utc(date).add(amount, unit).format(DATE_FORMAT);
}

/** Every date of the week (from Monday) or month that holds `date`. */
export function datesOfPeriod(period: Period, date: string): string[] {
  const first = moment
    .utc(date)
    .startOf(period === 'week' ? 'isoWeek' : 'month');
  const length = period === 'week' ? 7 : first.daysInMonth();
  return Array.from({length}, (_, days) =>
    first.clone().add(days, 'day').format(DATE_FORMAT),
  );
}

export function toMinutes(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS);
}
