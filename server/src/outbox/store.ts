import {isWorkRecord, MINUTE_MS, type Flag, type Item} from '@dayhaul/core';
import {planMessage} from '../chat/planMessage';
import {allFlags} from '../journal/records';
import type {Commit} from './commit';
import type {SoundDelivery} from './delivery';
import type {LedgerEntry} from './facts';
import {askForReview, withdrawReview, type Arrival, type Plan} from './plan';
import {planRecord} from './planRecord';
import {write, type Write} from './writes';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** Throws an `ApiError` to refuse the item, and a unique violation if the facts have gone stale. */
export async function store(
  arrival: Arrival,
  delivery: SoundDelivery,
  commit: Commit,
): Promise<LedgerEntry> {
  const {services, caller, facts, receivedAt} = arrival;
  const {item} = delivery;
  const plan: Plan = {
    item,
    arrivalFlags: [],
    replayFlags: [],
    writes: [],
    ...(await planFor(arrival, item)),
  };
  plan.arrivalFlags.push(...senderFlags(arrival, delivery));
  const flagged = allFlags(plan).length > 0;
  if (flagged) {
    plan.writes.push(askForReview(arrival, item.id));
  }
  if (facts.refusedBefore) {
    plan.writes.push(withdrawReview(arrival, 'refused', item.id));
  }

  await commit([ledgerRow(arrival, plan), ...plan.writes]);

  const {announce} = services;
  plan.afterCommit?.(announce);
  if (caller.role === 'driver') {
    announce.driverUpdated(caller.companyId, caller.id);
  }
  if (flagged || facts.refusedBefore) {
    announce.reviewsChanged(caller.companyId);
  }
  return {...plan, receivedAt};
}

function planFor(
  arrival: Arrival,
  item: Item,
): Partial<Plan> | Promise<Partial<Plan>> {
  if (isWorkRecord(item)) {
    return planRecord(arrival, item);
  }
  if (item.kind === 'message') {
    return planMessage(arrival, item);
  }
  const {tokenHash} = arrival.caller;
  return {
    writes: [write('logout', {token_hash: tokenHash})],
    afterCommit: announce => announce.sessionsEnded([tokenHash]),
  };
}

function senderFlags(
  {caller, receivedAt}: Arrival,
  {item, sentAt}: SoundDelivery,
): Flag[] {
  const flags: Flag[] = [];
  if (
    Math.abs(Date.parse(sentAt) - Date.parse(receivedAt)) > CLOCK_TOLERANCE_MS
  ) {
    flags.push('clock_skew');
  }
  if (!caller.active) {
    flags.push('account_inactive');
  }
  // A logout leaves nothing to review.
  return item.kind === 'logout' ? [] : flags;
}

/**
 * Claims the user's next position. If anything of theirs was committed since the
 * facts were read, that position is taken and nothing is written: no lock is needed.
 */
function ledgerRow(
  {caller, facts, receivedAt}: Arrival,
  {item, arrivalFlags, replayFlags}: Plan,
): Write {
  return write('ledgerRow', {
    user_id: caller.id,
    id: item.id,
    position: (facts.position ?? 0) + 1,
    kind: item.kind,
    install_id: item.installId,
    seq: item.seq,
    journey_id: isWorkRecord(item) ? item.payload.journeyId : null,
    item,
    arrival_flags: arrivalFlags,
    replay_flags: replayFlags,
    received_at: receivedAt,
  });
}
