import {extendProgress, isWorkRecord, type StoredReply} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import pLimit from 'p-limit';
import {identify, type Caller} from '../accounts/sessions';
import {allow, tokenOf} from '../http/access';
import {ApiError, predecessorMissing, unavailable} from '../http/errors';
import {
  allFlags,
  type LedgerEntry,
  type StoredRecord,
} from '../journal/records';
import {noteNamedPhotos} from '../photos/recordPhotos';
import {reviewAdjustmentsAround} from '../reviews/adjustments';
import {requestReviews, withdrawReview} from '../reviews/flagged';
import {withdrawOpenDayReview} from '../reviews/openDays';
import type {Services} from '../services';
import {QueueByKey} from '../queueByKey';
import {commitInTurn, type Arrival, type Turn} from './arrival';
import {fromHttp, unreadable, type Delivery} from './delivery';
import {judgeSender, withoutRefillNoise} from './findings';
import {HeldCalls} from './heldCalls';
import {saveHours} from './hours';
import {saveFlags, saveJourney} from './journeys';
import {kindOf} from './kinds';
import {selectKnown} from './known';
import {addToLedger, findInLedger, flagItem, journeyOf} from './ledger';
import {deriveAgain, replayFromLedger} from './rebuild';
import {refuse} from './refusals';
import {takeBodiesAsText} from './textBodies';

/** A call that has waited this long is shed: its phone is about to give up. */
const GIVE_UP_MS = 12_000;
const SHARE_OF_POOL = 0.7;

/** Resolves only after the commit. Anything else, a refusal included, is thrown. */
export type Ingest = (
  token: string,
  delivery: Delivery,
) => Promise<StoredReply>;

export function outboxRoute(app: FastifyInstance, ingest: Ingest): void {
  app.register(async scope => {
    takeBodiesAsText(scope, (request, problem) =>
      ingest(tokenOf(request), unreadable(problem)),
    );
    // The ledger is this route's log.
    scope.post<{Body?: string}>(
      '/outbox',
      {...allow('ingest'), logLevel: 'warn'},
      request => ingest(tokenOf(request), fromHttp(request.body ?? '')),
    );
  });
}

/** The one way in for outbox items, over HTTP and the socket alike. */
export function createIngest(services: Services): Ingest {
  const held = new HeldCalls(services.db);
  const byUser = new QueueByKey();
  // A fleet's items queue here and not in the pool, where every other call would time out behind them.
  const withinShare = pLimit(
    Math.ceil(services.db.pool.options.max * SHARE_OF_POOL),
  );

  return async (token, delivery) => {
    const giveUpAt = performance.now() + GIVE_UP_MS;
    const caller = await identify(services, token);
    await services.limits.itemsPerUser.spend(caller.id);
    if (delivery.after) {
      await held.waitFor(caller.id, delivery.after);
    }
    const user = {userId: caller.id, companyId: caller.companyId};
    // A user's calls queue here, so that only one takes up a connection to wait for their turn in the database.
    const entry = await byUser.run(caller.id, () =>
      withinShare(async () =>
        performance.now() < giveUpAt
          ? commitInTurn(services, user, turn =>
              store(services, turn, caller, delivery),
            )
          : unavailable(),
      ),
    );
    // Thrown only now, since the copy of a refused item must be committed too.
    if (entry instanceof ApiError) {
      throw entry;
    }
    held.release(caller.id, entry.item.id);
    return {
      id: delivery.sentId ?? entry.item.id,
      status: 'stored',
      receivedAt: entry.receivedAt,
      flags: allFlags(entry),
      record: entry.item,
    };
  };
}

/** The whole transaction: looks in the ledger, judges the item and writes it. Returning commits, and throwing rolls back. */
async function store(
  services: Services,
  turn: Turn,
  caller: Caller,
  delivery: Delivery,
): Promise<LedgerEntry | ApiError> {
  const {tx, userId} = turn;
  const {id, after = null, refill} = delivery;
  const journeyId = journeyOf(delivery.item);
  const [known] = await selectKnown(tx, {userId, id, after, journeyId});
  const original = known.isStored && (await findInLedger(turn, id));
  if (original) {
    return original;
  }
  if (after && !known.hasPredecessor) {
    return predecessorMissing();
  }
  const arrival = {...turn, ...known, caller, refill};
  await noteNamedPhotos(arrival, delivery.content);
  if (!delivery.item) {
    return refuse(services, arrival, delivery, delivery.problem);
  }

  const verdict = await kindOf(delivery.item).receive(arrival, delivery.item);
  if (verdict.refusal) {
    return refuse(services, arrival, delivery, verdict.refusal);
  }
  const {item = delivery.item, findings = []} = verdict;
  verdict.findings = withoutRefillNoise(arrival, [
    ...findings,
    ...judgeSender(arrival, delivery),
  ]);

  let entry = await addToLedger(arrival, item, verdict);
  if (isWorkRecord(item)) {
    entry = await addToJourney(arrival, {...entry, item});
  }
  await requestReviews(arrival, item, verdict.findings);
  if (known.wasRefused) {
    // An item that is stored after all needs no copy.
    await withdrawReview(arrival, item.id, {outcome: 'refused'});
  }
  if (refill) {
    services.log.warn(
      {userId, itemId: item.id},
      'a phone refills records that the database has lost',
    );
  }
  arrival.afterCommit(announce =>
    announce.driverUpdated(arrival.companyId, userId),
  );
  return entry;
}

/** Writes the rows and the hours that follow from a record, and gives its entry with their flags. */
async function addToJourney(
  arrival: Arrival,
  entry: StoredRecord,
): Promise<LedgerEntry> {
  const {progress: before, vehicleId, overlapping} = arrival;
  const record = entry.item;
  const step = extendProgress(before, record);
  if (step) {
    await kindOf(record).derive?.(arrival, record);
  }

  // An ordinary record is one step, however long the day.
  if (step?.progress.endedAt === null) {
    await saveJourney(arrival, step.progress, {
      vehicleId: before?.bind ? vehicleId : entry.vehicleId,
      overlapping: overlapping || entry.arrivalFlags.includes('overlap'),
    });
    await saveFlags(arrival, entry, step);
    await withdrawOpenDayReview(arrival, before, step.progress);
    return {...entry, replayFlags: step.flags};
  }

  // This one ends its day, comes late or changes what went before, as an Undo does.
  const journey = await replayFromLedger(arrival, record.payload.journeyId);
  if (!step) {
    await deriveAgain(arrival, journey);
  }
  const findings = await saveHours(arrival, journey, before);
  await withdrawOpenDayReview(arrival, before, journey);
  await reviewAdjustmentsAround(arrival, journey, before ?? journey);
  return flagItem(arrival, record.id, withoutRefillNoise(arrival, findings));
}
