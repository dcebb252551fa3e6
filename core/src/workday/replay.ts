import {groupBy} from '../groupBy';
import type {WorkRecord} from '../wire/items';
import {compareText, inOrderMade} from './order';
import {advance, type Progress, type ReplayStep} from './progress';
import type {WorkState} from './states';

/** Unbroken time in one state. `to` is null while it lasts. */
export interface Stint {
  state: WorkState;
  /** The record that began it. */
  recordId: string;
  from: number;
  to: number | null;
}

export interface Journey extends Progress {
  steps: ReplayStep[];
  stints: Stint[];
}

/** Replays one journey from its records, given in any order. There must be at least one. */
export function replayJourney(records: readonly WorkRecord[]): Journey {
  const steps: ReplayStep[] = [];
  for (const record of inOrderMade(records)) {
    steps.push(advance(steps.at(-1)?.progress ?? null, record));
  }
  const {progress} = steps[steps.length - 1];
  return {
    ...progress,
    steps,
    stints: stintsOf(steps, progress.endedAt ?? Infinity),
  };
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

function stintsOf(steps: ReplayStep[], endedAt: number): Stint[] {
  const changes = steps.filter(({progress}, index) => {
    const before: Progress | undefined = steps[index - 1]?.progress;
    return progress.state !== before?.state || progress.since !== before.since;
  });
  // A day ended afterwards can end before its last records, which then count for nothing.
  const times = changes.map(({progress}) => Math.min(progress.since, endedAt));
  // A time from a clock that leapt ahead gives way to the next, so no stint is negative.
  for (let index = times.length - 2; index >= 0; index--) {
    times[index] = Math.min(times[index], times[index + 1]);
  }
  return changes
    .map(({record, progress}, index) => ({
      state: progress.state,
      recordId: record.id,
      from: times[index],
      to: times[index + 1] ?? null,
    }))
    .filter(stint => stint.state !== 'off');
}
