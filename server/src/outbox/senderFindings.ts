import {CLOCK_TOLERANCE_MS, toMinutes} from '@dayhaul/core';
import type {Arrival, Finding} from './arrival';
import type {SoundDelivery} from './delivery';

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
