import {toMinutes} from '../calendar';
import {groupBy} from '../groupBy';
import type {ItemOf, WorkRecord} from '../wire/items';
import {followClock, readingOf} from './clock';
import {compareText, inOrderMade} from './order';
import {advance, flagIf, type Progress, type ReplayStep} from './progress';
import {isLongJourney, stintsAfter, type Stint} from './stints';
import {timingsOf} from './timings';
import {isUndo, undoneBy} from './undo';

export interface Journey extends Progress {
  steps: ReplayStep[];
  stints: Stint[];
}

/** Replays one journey from its records, given in any order. There must be at least one. */
export function replayJourney(records: readonly WorkRecord[]): Journey {
  const ordered = inOrderMade(records);
  const timings = timingsOf(ordered);
  const steps: ReplayStep[] = [];
  const next = (record: WorkRecord, undone: boolean): ReplayStep =>
    advance(
      steps.at(-1)?.progress ?? null,
      record,
      timings.get(record),
      undone,
    );

  for (const record of ordered) {
    const undoneIds = undoneBy(record, steps.at(-1)?.progress.lastTap);
    if (undoneIds.length > 0) {
      const first = steps.findIndex(step => step.record.id === undoneIds[0]);
      for (const {record: again, undone} of steps.splice(first)) {
        steps.push(next(again, undone || undoneIds.includes(again.id)));
      }
    }
    const step = next(record, false);
    flagIf(step, 'out_of_sequence', isUndo(record) && undoneIds.length === 0);
    steps.push(step);
  }
  return withSteps(null, steps);
}

/** The journey with one more record: what `replayJourney` gives, mostly for the cost of one step. */
export function extendJourney(
  journey: Journey | null,
  record: WorkRecord,
): Journey {
  const step = extendProgress(journey?.steps.at(-1)?.progress ?? null, record);
  return step
    ? withSteps(journey, [step])
    : replayJourney([
        record,
        ...(journey?.steps ?? []).map(each => each.record),
      ]);
}

/**
 * The same for one who keeps only a journey's progress. Null when the record belongs
 * before the last one, or changes earlier ones, so that the whole journey has to be replayed.
 */
export function extendProgress(
  before: Progress | null,
  record: WorkRecord,
): ReplayStep | null {
  const follows =
    before === null ||
    (record.installId === before.lastInstallId && record.seq > before.lastSeq);
  if (!follows || isUndo(record)) {
    return null;
  }
  const timing = followClock(before?.clock ?? null, readingOf(record));
  return timing.correctionMs === 0 ? advance(before, record, timing) : null;
}

/** Replays any mix of one driver's records, oldest journey first. */
export function replayJourneys(records: readonly WorkRecord[]): Journey[] {
  return splitByJourney(records).map(replayJourney).sort(byStart);
}

export function splitByJourney(records: readonly WorkRecord[]): WorkRecord[][] {
  return [...groupBy(records, record => record.payload.journeyId).values()];
}

export function byStart(a: Progress, b: Progress): number {
  return a.startedAt - b.startedAt || compareText(a.journeyId, b.journeyId);
}

/** The day that the driver is in: the newest journey still open. */
export function findOpenJourney<Replayed extends Progress>(
  journeys: readonly Replayed[],
): Replayed | null {
  return (
    journeys
      .filter(journey => journey.state !== 'off')
      .sort(byStart)
      .at(-1) ?? null
  );
}

/** A journey's End day, and any that repeat it. Few records follow it, so it is sought from the back. */
export function endsOf({steps}: Journey): ItemOf<'event'>[] {
  const ends: ItemOf<'event'>[] = [];
  for (let index = steps.length - 1; steps[index]?.progress.endedAt; index--) {
    const {record} = steps[index];
    if (record.kind === 'event' && record.payload.type === 'end_day') {
      ends.unshift(record);
    }
  }
  return ends;
}

function withSteps(journey: Journey | null, added: ReplayStep[]): Journey {
  const steps = journey?.steps.slice() ?? [];
  let stints = journey?.stints ?? [];
  for (const step of added) {
    const before = steps.at(-1)?.progress;
    const {startedAt, endedAt} = step.progress;
    stints = stintsAfter(stints, before, step);
    if (endedAt !== null && before?.endedAt === null) {
      const isLong = isLongJourney({startedAt, stints}, endedAt);
      flagIf(step, 'long_day', isLong, toMinutes(endedAt - startedAt));
    }
    steps.push(step);
  }
  return {...steps[steps.length - 1].progress, steps, stints};
}
