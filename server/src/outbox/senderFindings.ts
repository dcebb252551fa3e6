import {MINUTE_MS, toMinutes} from '@dayhaul/core';
import type {Arrival, Finding} from './arrival';
import type {SoundDelivery} from './delivery';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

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
  const aheadMs = Date.parse(sentAt) - now;
  if (Math.abs(aheadMs) > CLOCK_TOLERANCE_MS) {
    findings.push({flag: 'clock_skew', amount: toMinutes(aheadMs)});
  }
  if (!caller.active) {
    findings.push({flag: 'account_inactive'});
  }
  return findings;
}
