import {dateIn, DAY_MS, MINUTE_MS} from '../calendar';
import type {WorkRule} from '../wire/company';
import {tallyDates, type HoursContext} from './hours';
import {isLeftOpen} from './leftOpen';
import {journeysSince} from './merge';
import {byStart, findOpenJourney, type Journey} from './replay';
import {isBreak} from './states';
import type {Stint} from './stints';

/** "Working" for less than this between two breaks is a switch or a slip of the thumb. */
const SLIP_MS = MINUTE_MS;

export interface Reminder {
  kind: 'take_break' | 'overtime';
  /** The same for as long as the reminder is about the same thing, so it fires once. */
  key: string;
  /** Already past when the limit has been reached. */
  at: number;
}

interface DrivingRun {
  drivenMs: number;
  /** The record that began the run; null when nothing was driven since a full break. */
  firstRecordId: string | null;
}

/** Negative once the limit is passed. */
export function drivingLeftMs(
  journey: Journey,
  journeys: readonly Journey[],
  rule: WorkRule,
  now: number,
): number {
  return (
    rule.maxContinuousDriveMin * MINUTE_MS -
    drivingRun(journey, journeys, rule, now).drivenMs
  );
}

/**
 * The reminders that fall due if the driver stays in the present state. Overtime
 * goes by the journeys as they are `counted`, which leaves out refused records.
 */
export function planReminders(
  journeys: readonly Journey[],
  rule: WorkRule,
  context: HoursContext,
  counted: readonly Journey[] = journeys,
): Reminder[] {
  const {now, timezone} = context;
  const journey = findOpenJourney(journeys);
  if (journey === null || isBreak(journey.state) || isLeftOpen(journey, now)) {
    return [];
  }
  const reminders: Reminder[] = [];
  if (journey.state === 'driving') {
    const {firstRecordId, drivenMs} = drivingRun(journey, journeys, rule, now);
    reminders.push({
      kind: 'take_break',
      key: `${firstRecordId}/${rule.maxContinuousDriveMin}`,
      at: now + rule.maxContinuousDriveMin * MINUTE_MS - drivenMs,
    });
  }
  const date = dateIn(timezone, journey.startedAt);
  const tally = tallyDates(around(journey, counted), context).get(date);
  if (rule.overtimeAlert && tally) {
    reminders.push({
      kind: 'overtime',
      key: date,
      at: now + tally.standardMin * MINUTE_MS - tally.workedMs,
    });
  }
  return reminders;
}

/** Older journeys bear neither on this one's date nor on its driving. */
function around(journey: Journey, journeys: readonly Journey[]): Journey[] {
  return journeysSince(journeys, journey.startedAt - 2 * DAY_MS);
}

/** Changing trucks takes a new journey, so earlier ones count too. */
function stintsUpTo(journey: Journey, journeys: readonly Journey[]): Stint[] {
  return around(journey, journeys)
    .filter(
      ({endedAt}) =>
        endedAt !== null && endedAt <= journey.startedAt + MINUTE_MS,
    )
    .sort(byStart)
    .flatMap(each => each.stints)
    .concat(journey.stints);
}

/** Adds up the driving back to the last full break. Time between journeys is a break too. */
function drivingRun(
  journey: Journey,
  journeys: readonly Journey[],
  rule: WorkRule,
  now: number,
): DrivingRun {
  const run: DrivingRun = {drivenMs: 0, firstRecordId: null};
  let breakMs = 0;
  let nextFrom = now;
  for (const stint of stintsUpTo(journey, journeys).reverse()) {
    const {state, from, recordId} = stint;
    const to = stint.to ?? now;
    const lengthMs = Math.max(0, to - from);
    breakMs += Math.max(0, nextFrom - to) + (isBreak(state) ? lengthMs : 0);
    nextFrom = from;
    if (breakMs >= rule.minBreakMin * MINUTE_MS) {
      break;
    }
    if (!isBreak(state) && (state !== 'working' || lengthMs >= SLIP_MS)) {
      breakMs = 0;
    }
    if (state === 'driving') {
      run.drivenMs += lengthMs;
      run.firstRecordId = recordId;
    }
  }
  return run;
}
