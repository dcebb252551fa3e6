import moment from 'moment-timezone';
import {z} from 'zod';
import {dateIn, DAY_MS, MINUTE_MS, shiftDate} from '../calendar';
import {dateField} from '../wire/fields';
import type {Progress} from '../workday/progress';
import {belowStart, typedOdometer} from './driverForms';
import {plainDigits} from './numbers';

const DATES_OFFERED = 5;
const TIME_OF_DAY = /^(\d{1,2})[:.,h-]?([0-5]\d)?(?:h|([ap])\.?(?:m\.?)?)?$/;

export interface TypedEnd {
  date: string;
  time: string;
  endOdometer: string;
}

export interface EarlierEnd {
  at: number;
  endOdometer?: number;
}

export interface EndContext {
  journey: Progress;
  timezone: string;
  now: number;
  suggestedAt: number | null;
}

/** What a typed time can mean, as HH:mm. A bare "8" or "8:30" has two readings. */
export function readTimeOfDay(typed: string): string[] {
  const match = TIME_OF_DAY.exec(
    plainDigits(typed).toLowerCase().replace(/\s/g, ''),
  );
  if (!match) {
    return [];
  }
  const [, digits, minutes = '00', half] = match;
  const hour = Number(digits);
  let hours = /^[1-9]$/.test(digits) ? [hour, hour + 12] : [hour];
  if (half && hour <= 12) {
    hours = [(hour % 12) + (half === 'p' ? 12 : 0)];
  }
  return hours
    .map(each => `${String(each).padStart(2, '0')}:${minutes}`)
    .filter(time => time <= (half === 'a' ? '11:59' : '24:00'));
}

/** The dates on which a forgotten day can have ended: those around its start and its last record. */
export function earlierEndDates({
  journey,
  timezone,
  now,
}: EndContext): string[] {
  const start = dateIn(timezone, journey.startedAt);
  const late = dateIn(
    timezone,
    Math.max(journey.startedAt, journey.since - DAY_MS),
  );
  const dates = new Set([
    start,
    shiftDate(start, 1),
    ...Array.from({length: DATES_OFFERED}, (_, days) => shiftDate(late, days)),
  ]);
  return [...dates].filter(date => date <= dateIn(timezone, now));
}

/** When the driver's recorded work ends, if ending the day at `at` would drop some of it. */
export function workDroppedBy(
  at: number,
  {journey, suggestedAt}: EndContext,
): number | null {
  const until = suggestedAt ?? journey.lastByHandAt;
  return at + MINUTE_MS <= until ? until : null;
}

export function earlierEndForm(
  ending: EndContext,
): z.ZodType<EarlierEnd, TypedEnd> {
  const {journey, timezone, now, suggestedAt} = ending;
  const {startedAt, openTrip} = journey;
  // Times are typed to the minute, while the moments that they name have seconds.
  const exactly = (minute: number): number =>
    [suggestedAt ?? startedAt, startedAt].find(
      known => known >= minute && known < minute + MINUTE_MS,
    ) ?? minute;

  const instantOf = (date: string, time: string): number =>
    exactly(moment.tz(`${date}T${time}`, timezone).valueOf());

  // "10:30" is the morning on a 24-hour clock, but is in doubt where that would drop recorded work.
  function readingsOf(date: string, typed: string): string[] {
    const times = readTimeOfDay(typed);
    const at = instantOf(date, times[0]);
    const dropsWork = at >= startedAt && workDroppedBy(at, ending) !== null;
    return /^1[01]/.test(times[0]) && dropsWork
      ? [...times, ...readTimeOfDay(`${typed}pm`)]
      : times;
  }

  return z
    .object({
      date: dateField,
      time: z
        .string()
        .refine(
          typed => readTimeOfDay(typed).length > 0,
          'Enter a time, like 18:30',
        ),
      endOdometer: openTrip
        ? typedOdometer.refine(
            km => km >= openTrip.startOdometer,
            belowStart(openTrip.startOdometer),
          )
        : z.string().transform(() => undefined),
    })
    .transform(({date, time: typed, endOdometer}, context) => {
      const times = readingsOf(date, typed);
      const afterStart = times
        .map(time => instantOf(date, time))
        .filter(at => at >= startedAt);
      const possible = afterStart.filter(at => at <= now);
      if (possible.length !== 1) {
        const [morning, late] = times;
        const early = morning.startsWith('0') ? morning : `${morning} am`;
        const whyNone =
          afterStart.length > 0
            ? 'That time has not come yet'
            : 'That time is before your day started';
        context.addIssue({
          code: 'custom',
          path: ['time'],
          message:
            possible.length > 1
              ? `That could be morning or evening. Type ${early} or ${late}`
              : whyNone,
        });
      }
      return {at: possible[0], endOdometer};
    });
}
