import {isWorkRecord, MINUTE_MS, type Flag, type Item} from '@dayhaul/core';
import {sql} from 'kysely';
import {planMessage} from '../chat/planMessage';
import {allFlags} from '../journal/records';
import type {SoundDelivery} from './delivery';
import type {LedgerEntry} from './facts';
import {askForReview, withdrawReview, type Arrival, type Plan} from './plan';
import {planRecord} from './planRecord';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** Throws an `ApiError` to refuse the item, and a unique violation if the facts have gone stale. */
export async function store(
  arrival: Arrival,
  delivery: SoundDelivery,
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
    plan.writes.push(askForReview(arrival, [item.id]));
  }
  if (facts.refusedBefore) {
    plan.writes.push(withdrawReview(arrival, 'refused', [item.id]));
  }

  await commit(arrival, plan);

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
    writes: [sql`delete from sessions where token_hash = ${tokenHash}`],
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
 * One statement, and so one transaction. The ledger row claims the user's next
 * position. If anything of theirs was committed since the facts were read, that
 * position is taken and nothing is written: no lock is needed.
 */
async function commit(
  {services, caller, facts, receivedAt}: Arrival,
  {item, arrivalFlags, replayFlags, writes}: Plan,
): Promise<void> {
  const journeyId = isWorkRecord(item) ? item.payload.journeyId : null;
  const steps = writes.map(
    (write, index) => sql`${sql.raw(`write_${index}`)} as (${write})`,
  );
  await services.db.prepared(sql`
    with ${sql.join(steps)}
    insert into ledger (user_id, id, position, kind, install_id, seq, journey_id,
      item, arrival_flags, replay_flags, received_at)
    values (${caller.id}, ${item.id}, ${(facts.position ?? 0) + 1}, ${item.kind},
      ${item.installId}, ${item.seq}, ${journeyId},
      ${JSON.stringify(item)}, ${arrivalFlags}, ${replayFlags}, ${receivedAt})`);
}
