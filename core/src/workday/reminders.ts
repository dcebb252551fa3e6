import {dateIn, HOUR_MS, MINUTE_MS} from '../calendar';
import type {WorkRule} from '../wire/company';
import {tallyDates, type HoursContext} from './hours';
import {byStart, findOpenJourney, type Journey, type Stint} from './replay';
import {isBreak} from './states';

const NIGHT_IN_CAB_MS = 7 * HOUR_MS;
const FORGOTTEN_STATE_MS = 10 * HOUR_MS;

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

/** The reminders that fall due if the driver stays in the present state. */
export function planReminders(
  journeys: readonly Journey[],
  rule: WorkRule,
  context: HoursContext,
): Reminder[] {
  const journey = findOpenJourney(journeys);
  if (journey === null || isBreak(journey.state)) {
    return [];
  }
  const {now, timezone} = context;
  const reminders: Reminder[] = [];
  if (journey.state === 'driving') {
    reminders.push({
      kind: 'take_break',
      key: `${drivingRun(journey, journeys, rule, now).firstRecordId}/${rule.maxContinuousDriveMin}`,
      at: now + drivingLeftMs(journey, journeys, rule, now),
    });
  }
  const date = dateIn(timezone, journey.startedAt);
  const tally = tallyDates(journeys, context).get(date);
  if (rule.overtimeAlert && tally) {
    reminders.push({
      kind: 'overtime',
      key: date,
      at: now + tally.standardMin * MINUTE_MS - tally.workedMs,
    });
  }
  return reminders;
}

/**
 * Whether the day looks left open by mistake. After a long break it suggests
 * the time that the break began; otherwise only the driver can say.
 */
export function forgottenEnd(
  journey: Journey,
  now: number,
): {suggestedAt: number | null} | null {
  if (!isBreak(journey.state)) {
    return now - journey.since > FORGOTTEN_STATE_MS
      ? {suggestedAt: null}
      : null;
  }
  const lastWork = journey.stints
    .filter(({state, from, to}) => !isBreak(state) && to !== from)
    .at(-1);
  const breakBegan = lastWork?.to ?? journey.startedAt;
  return now - breakBegan > NIGHT_IN_CAB_MS ? {suggestedAt: breakBegan} : null;
}

/** Changing trucks takes a new day, so earlier days count too, with the time between as rest. */
function stintsUpTo(journey: Journey, journeys: readonly Journey[]): Stint[] {
  const stints = journeys
    .filter(({endedAt}) => endedAt !== null && endedAt <= journey.startedAt)
    .sort(byStart)
    .concat(journey)
    .flatMap(each => each.stints);
  return stints.flatMap((stint, index): Stint[] => {
    const from = stints[index - 1]?.to ?? stint.from;
    return from < stint.from
      ? [{...stint, state: 'rest', from, to: stint.from}, stint]
      : [stint];
  });
}

function drivingRun(
  journey: Journey,
  journeys: readonly Journey[],
  rule: WorkRule,
  now: number,
): DrivingRun {
  let run: DrivingRun = {drivenMs: 0, firstRecordId: null};
  let breakMs = 0;
  for (const {state, from, to, recordId} of stintsUpTo(journey, journeys)) {
    const lengthMs = Math.max(0, (to ?? now) - from);
    if (isBreak(state)) {
      breakMs += lengthMs;
      if (breakMs >= rule.minBreakMin * MINUTE_MS) {
        run = {drivenMs: 0, firstRecordId: null};
      }
    } else if (lengthMs > 0) {
      // Switching from pause to meal passes through `working` for no time at all.
      breakMs = 0;
    }
    if (state === 'driving') {
      run = {
        drivenMs: run.drivenMs + lengthMs,
        firstRecordId: run.firstRecordId ?? recordId,
      };
    }
  }
  return run;
}
