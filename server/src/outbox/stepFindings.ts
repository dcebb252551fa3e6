import {
  toMinutes,
  type Flag,
  type Progress,
  type ReplayStep,
} from '@dayhaul/core';
import type {Finding} from './arrival';

/** The flags that the replay gave a record, each with by how much. */
export function findingsOf(step: ReplayStep, before?: Progress): Finding[] {
  return step.flags.map(flag => ({flag, amount: amountOf(flag, step, before)}));
}

function amountOf(
  flag: Flag,
  step: ReplayStep,
  before?: Progress,
): number | undefined {
  const {record, at, progress} = step;
  switch (flag) {
    case 'clock_changed':
      return toMinutes(step.clockChangeMs);
    case 'clock_moved_back':
      return toMinutes(at - (before?.lastStampAt ?? at));
    case 'late_end':
      return toMinutes(Date.parse(record.createdAt) - at);
    case 'long_day':
      return toMinutes((progress.endedAt ?? at) - progress.startedAt);
    case 'odometer':
      return odometerError(step, before);
    default:
      return undefined;
  }
}

/** How far a trip's end corrected its start, or else fell below it. */
function odometerError(
  {record}: ReplayStep,
  before?: Progress,
): number | undefined {
  if (record.kind !== 'trip_end') {
    return undefined;
  }
  const recorded = before?.openTrip?.startOdometer;
  const {startOdometer: start = recorded ?? 0, endOdometer} = record.payload;
  return start - (recorded ?? start) || endOdometer - start;
}
