import {dateIn, MINUTE_MS} from '../calendar';
import {groupBy} from '../groupBy';
import {DEFAULT_WORK_RULE, type StandardChange} from '../wire/company';
import {compareText} from './order';
import {byStart, type Journey} from './replay';
import {isBreak} from './states';

export interface Totals {
  workedMin: number;
  breakMin: number;
  overtimeMin: number;
}

export interface DateTotals extends Totals {
  date: string;
}

/** A journey's part of its date's minutes. The parts add up to the date's totals. */
export interface JourneyShare {
  journeyId: string;
  workedMin: number;
  overtimeMin: number;
}

export interface DateTally {
  totals: Totals;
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

interface Span {
  from: number;
  to: number;
  resting: boolean;
  /** The date that its journey counts on. */
  date: string;
  /** The journey's place, oldest first. */
  rank: number;
}

/**
 * One driver's hours by date. A date comes out right when `journeys` holds its
 * own journeys and their neighbours: any that overlap them, and the next to
 * start after one that was left open.
 */
export function tallyDates(
  journeys: readonly Journey[],
  context: HoursContext,
): Map<string, DateTally> {
  const ordered = [...journeys].sort(byStart);
  const dates = ordered.map(({startedAt}) =>
    dateIn(context.timezone, startedAt),
  );
  const counted = ordered.map((journey, rank) => ({
    journey,
    date: dates[rank],
    workedMs: 0,
    breakMs: 0,
  }));
  for (const {from, to, resting, rank} of countedOnce(
    spansOf(ordered, dates, context.now),
  )) {
    counted[rank][resting ? 'breakMs' : 'workedMs'] += to - from;
  }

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
    tallies.set(date, tally);
  }
  return tallies;
}

export function totalsOn(
  date: string,
  journeys: readonly Journey[],
  context: HoursContext,
): Totals {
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
 * How far an open journey's last stint counts: until now, or until the driver
 * started another day, so that one left open on a lost phone swallows no later hours.
 */
export function runsUntil(
  journey: Journey,
  journeys: readonly Journey[],
  now: number,
): number {
  const laterStarts = journeys
    .map(other => other.startedAt)
    .filter(startedAt => startedAt > journey.since);
  return Math.max(journey.since, Math.min(now, ...laterStarts));
}

export function toMinutes(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS);
}

function spansOf(ordered: Journey[], dates: string[], now: number): Span[] {
  return ordered.flatMap((journey, rank) =>
    journey.stints.map(({from, to, state}) => ({
      from,
      to: to ?? runsUntil(journey, ordered, now),
      resting: isBreak(state),
      date: dates[rank],
      rank,
    })),
  );
}

/**
 * Which span a moment counts for. The later date comes first, so that a day
 * stretched by a wrong clock or a missed end empties no other. Within a date it
 * is work if any phone says so.
 */
function byClaim(a: Span, b: Span): number {
  return (
    compareText(b.date, a.date) ||
    Number(a.resting) - Number(b.resting) ||
    a.rank - b.rank
  );
}

/** Cuts overlapping spans so that each moment counts once. */
function countedOnce(spans: Span[]): Span[] {
  const upcoming = spans.sort((a, b) => b.from - a.from);
  const edges = [...new Set(spans.flatMap(({from, to}) => [from, to]))].sort(
    (a, b) => a - b,
  );
  let running: Span[] = [];
  return edges.flatMap((from, index) => {
    while (upcoming.at(-1)?.from === from) {
      running.push(...upcoming.splice(-1));
    }
    running = running.filter(span => span.to > from).sort(byClaim);
    return running.length > 0
      ? [{...running[0], from, to: edges[index + 1]}]
      : [];
  });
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
