import {CLOCK_TOLERANCE_MS, toMinutes, type Flag} from '@dayhaul/core';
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
