import {dateIn, MINUTE_MS, startOfDate, toMinutes} from '../calendar';
import {groupBy} from '../groupBy';
import {DEFAULT_WORK_RULE, type StandardChange} from '../wire/company';
import type {Adjustment} from '../wire/payloads';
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
  /** The sum of the date's adjustments, if it has any. The other figures include it. */
  adjustedMin?: number;
}

export interface DateTotals extends MarkedTotals {
  date: string;
}

/** A journey's part of its date's minutes. The parts add up to the date's totals before any adjustment. */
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
  /** The messages that adjust this driver's dates. Without them, the hours are as recorded. */
  adjustments?: readonly {adjustment: Adjustment}[];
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
    const tally = emptyTally(context, ofDate[0].journey.startedAt);
    let breakMs = 0;
    for (const part of ofDate) {
      const before = tally.totals;
      tally.workedMs += part.workedMs;
      breakMs += part.breakMs;
      tally.totals = roundTotals(tally.workedMs, breakMs, tally.standardMin);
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
  addAdjustments(tallies, context);
  return tallies;
}

/** They are summed before the floor at zero, so that one takes back another exactly, in any order. */
function addAdjustments(
  tallies: Map<string, DateTally>,
  context: HoursContext,
): void {
  const adjustments = context.adjustments?.map(each => each.adjustment) ?? [];
  for (const [date, ofDate] of groupBy(adjustments, each => each.date)) {
    const tally =
      tallies.get(date) ??
      emptyTally(context, startOfDate(context.timezone, date));
    const adjustedMin = ofDate.reduce((sum, {minutes}) => sum + minutes, 0);
    const workedMs = Math.max(0, tally.workedMs + adjustedMin * MINUTE_MS);
    const breakMs = tally.totals.breakMin * MINUTE_MS;
    const totals = roundTotals(workedMs, breakMs, tally.standardMin);
    tallies.set(date, {
      ...tally,
      workedMs,
      totals: {...tally.totals, ...totals, adjustedMin},
    });
  }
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

/** With the standard in force when the date's work started. */
function emptyTally(
  {standardChanges}: HoursContext,
  startedAt: number,
): DateTally {
  const inForce = standardChanges
    .filter(change => Date.parse(change.from) <= startedAt)
    .at(-1);
  const standardMin = (inForce ?? DEFAULT_WORK_RULE).dailyStandardMin;
  return {totals: NO_HOURS, workedMs: 0, standardMin, shares: []};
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
