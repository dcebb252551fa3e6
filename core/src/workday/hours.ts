import {dateIn, MINUTE_MS} from '../calendar';
import {groupBy} from '../groupBy';
import {DEFAULT_WORK_RULE, type StandardChange} from '../wire/company';
import {isLeftOpen} from './leftOpen';
import {deductOverlaps, endedBefore} from './overlaps';
import {byStart, type Journey} from './replay';
import {timeSpent} from './stints';

export interface Totals {
  workedMin: number;
  breakMin: number;
  overtimeMin: number;
}

export interface MarkedTotals extends Totals {
  /** Set while a journey of the date is open. One left open has `stopped` at its last record. */
  open?: 'counting' | 'stopped';
}

export interface DateTotals extends MarkedTotals {
  date: string;
}

/** A journey's part of its date's minutes. The parts add up to the date's totals. */
export interface JourneyShare {
  journeyId: string;
  workedMin: number;
  overtimeMin: number;
}

export interface DateTally {
  totals: MarkedTotals;
  workedMs: number;
  standardMin: number;
  shares: JourneyShare[];
}

export interface HoursContext {
  timezone: string;
  standardChanges: readonly StandardChange[];
  now: number;
}

export const NO_HOURS: Totals = {workedMin: 0, breakMin: 0, overtimeMin: 0};

/**
 * One driver's hours by date. A date comes out right when `journeys` holds its
 * own journeys and their neighbours: any that overlap them, and the next to
 * start after one that was left open.
 */
export function tallyDates(
  journeys: readonly Journey[],
  context: HoursContext,
): Map<string, DateTally> {
  const {timezone, now} = context;
  const counted = [...journeys].sort(byStart).map(journey => {
    const until = runsUntil(journey, journeys, now);
    const date = dateIn(timezone, journey.startedAt);
    return {journey, date, until, ...timeSpent(journey.stints, until)};
  });
  deductOverlaps(counted);

  const tallies = new Map<string, DateTally>();
  for (const [date, ofDate] of groupBy(counted, part => part.date)) {
    const standardMin = standardAt(
      context.standardChanges,
      ofDate[0].journey.startedAt,
    );
    const tally: DateTally = {
      totals: NO_HOURS,
      workedMs: 0,
      standardMin,
      shares: [],
    };
    let breakMs = 0;
    for (const part of ofDate) {
      const before = tally.totals;
      tally.workedMs += part.workedMs;
      breakMs += part.breakMs;
      tally.totals = roundTotals(tally.workedMs, breakMs, standardMin);
      tally.shares.push({
        journeyId: part.journey.journeyId,
        workedMin: tally.totals.workedMin - before.workedMin,
        overtimeMin: tally.totals.overtimeMin - before.overtimeMin,
      });
    }
    const open = ofDate.filter(({journey}) => journey.state !== 'off');
    if (open.length > 0) {
      const counting = open.some(({until}) => until >= now);
      tally.totals.open = counting ? 'counting' : 'stopped';
    }
    tallies.set(date, tally);
  }
  return tallies;
}

export function totalsOn(
  date: string,
  journeys: readonly Journey[],
  context: HoursContext,
): MarkedTotals {
  return tallyDates(journeys, context).get(date)?.totals ?? NO_HOURS;
}

export function summarise(
  dates: readonly string[],
  journeys: readonly Journey[],
  context: HoursContext,
): DateTotals[] {
  const tallies = tallyDates(journeys, context);
  return dates.map(date => ({
    date,
    ...(tallies.get(date)?.totals ?? NO_HOURS),
  }));
}

/**
 * How far a journey counts. An open one counts until now, or until the driver started
 * another day, so that one on a lost phone swallows no later hours. Once it is
 * left open, it counts only up to its last record by hand.
 */
export function runsUntil(
  journey: Journey,
  journeys: readonly Journey[],
  now: number,
): number {
  if (journey.state === 'off') {
    return journey.endedAt ?? journey.startedAt;
  }
  const laterStarts = journeys
    .filter(
      other => other.startedAt > journey.since && !endedBefore(other, journey),
    )
    .map(other => other.startedAt);
  const latest = isLeftOpen(journey, now) ? journey.lastByHandAt : now;
  return Math.max(journey.since, Math.min(latest, ...laterStarts));
}

export function toMinutes(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS);
}

function standardAt(changes: readonly StandardChange[], time: number): number {
  const inForce = changes
    .filter(change => Date.parse(change.from) <= time)
    .at(-1);
  return (inForce ?? DEFAULT_WORK_RULE).dailyStandardMin;
}

function roundTotals(
  workedMs: number,
  breakMs: number,
  standardMin: number,
): Totals {
  const workedMin = toMinutes(workedMs);
  return {
    workedMin,
    breakMin: toMinutes(breakMs),
    overtimeMin: Math.max(0, workedMin - standardMin),
  };
}
