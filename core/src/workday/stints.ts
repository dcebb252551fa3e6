import {DAY_MS, HOUR_MS} from '../calendar';
import type {Progress, ReplayStep} from './progress';
import {isBreak, type WorkState} from './states';

export const LONG_DAY_WORK_MS = 16 * HOUR_MS;

/** Unbroken time in one state. `to` is null while it lasts. */
export interface Stint {
  state: WorkState;
  /** The record that began it. */
  recordId: string;
  from: number;
  to: number | null;
}

export function stintsAfter(
  stints: Stint[],
  before: Progress | undefined,
  {record, progress}: ReplayStep,
): Stint[] {
  const {state, since, endedAt} = progress;
  if (state === before?.state && since === before.since) {
    return stints;
  }
  return state === 'off'
    ? cutAt(stints, Math.min(since, endedAt ?? since))
    : cutAt(stints, since).concat({
        state,
        recordId: record.id,
        from: since,
        to: null,
      });
}

/**
 * Ends the last stint. A late end, or a clock that had leapt ahead, can put
 * that time before earlier stints too, which then count for nothing.
 */
export function cutAt(stints: Stint[], time: number): Stint[] {
  let whole = stints.length;
  while (whole > 0 && (stints[whole - 1].to ?? Infinity) > time) {
    whole--;
  }
  const cut = stints
    .slice(whole)
    .map(stint => ({...stint, from: Math.min(stint.from, time), to: time}));
  return stints.slice(0, whole).concat(cut);
}

export function timeSpent(
  stints: readonly Stint[],
  until: number,
): {workedMs: number; breakMs: number} {
  const spent = {workedMs: 0, breakMs: 0};
  for (const {state, from, to} of stints) {
    spent[isBreak(state) ? 'breakMs' : 'workedMs'] += (to ?? until) - from;
  }
  return spent;
}

/** A day that ends like this was more likely left open than worked, so it is flagged. */
export function isLongJourney(
  {startedAt, stints}: {startedAt: number; stints: readonly Stint[]},
  endedAt: number,
): boolean {
  return (
    endedAt - startedAt > DAY_MS ||
    timeSpent(stints, endedAt).workedMs > LONG_DAY_WORK_MS
  );
}
