import {
  CLOCK_TOLERANCE_MS,
  toMinutes,
  type Flag,
  type Progress,
  type ReplayStep,
} from '@dayhaul/core';
import type {Arrival, Finding} from './arrival';
import type {SoundDelivery} from './delivery';

const FLAGS_OF_CONTENT: Flag[] = [
  'unverified_plate',
  'overlap',
  'out_of_sequence',
];

/** A refill brings back the flags that its content had. Any other would only tell of the restore. */
export function withoutRefillNoise(
  {refill}: Arrival,
  findings: Finding[],
): Finding[] {
  return findings.filter(
    ({flag}) => !refill || FLAGS_OF_CONTENT.includes(flag),
  );
}

/** What is amiss with the phone or the account, whatever the item says. */
export function judgeSender(
  {caller, now}: Arrival,
  {item, sentAt}: SoundDelivery,
): Finding[] {
  // A logout leaves nothing to review.
  if (item.kind === 'logout') {
    return [];
  }
  const findings: Finding[] = [];
  // A clock that was ahead and has been put right shows in a stamp that is yet to come.
  const aheadMs = [
    Date.parse(sentAt) - now,
    Math.max(0, Date.parse(item.createdAt) - now),
  ].find(ms => Math.abs(ms) > CLOCK_TOLERANCE_MS);
  if (aheadMs) {
    findings.push({flag: 'clock_skew', amount: toMinutes(aheadMs)});
  }
  if (!caller.active) {
    findings.push({flag: 'account_inactive'});
  }
  return findings;
}

/** The flags that the replay gave a record, each with by how much. */
export function findingsOf(
  step: ReplayStep,
  before: Progress | null,
): Finding[] {
  return step.flags.map(flag => ({flag, amount: amountOf(flag, step, before)}));
}

function amountOf(
  flag: Flag,
  step: ReplayStep,
  before: Progress | null,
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
  before: Progress | null,
): number | undefined {
  if (record.kind !== 'trip_end') {
    return undefined;
  }
  const recorded = before?.openTrip?.startOdometer;
  const {startOdometer: start = recorded ?? 0, endOdometer} = record.payload;
  return start - (recorded ?? start) || endOdometer - start;
}
